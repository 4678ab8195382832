import * as Linking from "expo-linking";

const links = {
  /** Rejects when no app on the phone handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),

  /** Reports the link that launched the app, and each one that opens it later. */
  subscribe(onUrl) {
    Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener("url", ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};

export default links;
