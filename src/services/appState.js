import { AppState } from "react-native";

const appState = {
  // iOS is "inactive" under a system prompt or the control centre, while the app stays visible.
  isForeground: () => AppState.currentState !== "background",
  subscribe(onChange) {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
  },
};

export default appState;
