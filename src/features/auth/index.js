export { default as SignInHero } from "./components/SignInHero";
export { default as SignOutSheet } from "./components/SignOutSheet";
export { default as useSignIn } from "./hooks/useSignIn";
export { default as createTokenStore } from "./lib/createTokenStore";
export { accountCleared, authSlice, selectIsSignedIn, selectUser } from "./store/authSlice";
export { expireSession } from "./store/sessionThunks";
