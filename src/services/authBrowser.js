import * as Crypto from "expo-crypto";
import * as WebBrowser from "expo-web-browser";

const authBrowser = {
  redirectUri: "leavebook://auth",

  async createPkcePair() {
    const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
    const digest = await Crypto.digestStringAsync(
      Crypto.CryptoDigestAlgorithm.SHA256,
      codeVerifier,
      {
        encoding: Crypto.CryptoEncoding.BASE64,
      },
    );
    const codeChallenge = digest.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
    return { codeVerifier, codeChallenge };
  },

  /** Resolves with the URL that the consent page redirected to, or null if the user closed it. */
  async openConsentPage(url, redirectUri) {
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUri);
    return result.type === "success" ? result.url : null;
  },
};

export default authBrowser;
