/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: #fff !important;
}
