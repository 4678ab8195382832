const STORAGE_KEY = "leavebook.session";

/** Holds the session's tokens, and a signal that aborts its calls when it ends. */
const createTokenStore = (secureStore) => {
  let tokens = null;
  let sessionController = new AbortController();

  return {
    getTokens: () => tokens,
    getSessionSignal: () => sessionController.signal,

    async loadTokens() {
      // A keystore that can no longer decrypt the value means a new sign-in, not a failed start.
      tokens = JSON.parse(await secureStore.getItemAsync(STORAGE_KEY).catch(() => null));
    },

    async saveTokens({ accessToken, refreshToken }) {
      if (sessionController.signal.aborted) sessionController = new AbortController();
      tokens = { accessToken, refreshToken };
      await secureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens));
    },

    async clearTokens() {
      sessionController.abort();
      tokens = null;
      await secureStore.deleteItemAsync(STORAGE_KEY);
    },
  };
};

export default createTokenStore;
