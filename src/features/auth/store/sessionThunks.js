import authApi from "../api/authApi";
import { accountCleared, selectUser, sessionExpired, signedIn } from "./authSlice";

/** Resolves with a new session, or with null if the user closes the consent page. */
const requestSession = async (apiClient, authBrowser) => {
  const { redirectUri } = authBrowser;
  const { codeVerifier, codeChallenge } = await authBrowser.createPkcePair();
  const { authorizationUrl } = await authApi.startSignIn(apiClient, { redirectUri, codeChallenge });
  const resultUrl = await authBrowser.openConsentPage(authorizationUrl, redirectUri);
  if (!resultUrl) return null;
  const { state, code, error } = Object.fromEntries(new URL(resultUrl).searchParams);
  return authApi.completeSignIn(apiClient, { state, code, error, codeVerifier });
};

export const signIn =
  () =>
  async (dispatch, getState, { apiClient, saveState, services, tokenStore }) => {
    const session = await requestSession(apiClient, services.authBrowser);
    if (!session) return;
    const previousUser = selectUser(getState());
    if (previousUser?.id !== session.user.id || previousUser.email !== session.user.email) {
      dispatch(accountCleared());
      await Promise.all([saveState(), services.notifications.dismissAll()]);
    }
    await tokenStore.saveTokens(session);
    dispatch(signedIn(session.user));
  };

export const signOut =
  () =>
  async (dispatch, _, { apiClient, saveState, services, tokenStore }) => {
    const { accessToken } = tokenStore.getTokens();
    dispatch(accountCleared());
    // Signing out works offline too: the server then lets the unused session expire.
    await Promise.allSettled([
      tokenStore.clearTokens(),
      saveState(),
      services.notifications.dismissAll(),
      authApi.signOut(apiClient, accessToken),
    ]);
  };

/** Returns to Sign-in, keeping the cache and the outbox for the same account. */
export const expireSession =
  () =>
  async (dispatch, _, { tokenStore }) => {
    dispatch(sessionExpired());
    await tokenStore.clearTokens();
  };
