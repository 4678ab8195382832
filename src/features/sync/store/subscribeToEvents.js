import syncApi from "../api/syncApi";
import { getBackoffDelayMs } from "../lib/backoff";
import fetchSnapshot from "./fetchSnapshot";

// The server accepts a socket before it checks the token, so opening alone proves nothing.
const STABLE_CONNECTION_MS = 30_000;

/** Syncs whenever the server reports a change. Returns the function that closes the socket. */
const subscribeToEvents =
  (workbookId) =>
  (dispatch, _, { apiClient, services, tokenStore }) => {
    let socket;
    let reconnectTimer;
    let failureCount = 0;

    const openSocket = () => {
      let openedAt = Infinity;
      socket = services.createSocket(syncApi.getEventsUrl(apiClient, workbookId));
      socket.onopen = () => {
        openedAt = Date.now();
        socket.send(tokenStore.getTokens()?.accessToken ?? "");
        // Catches up on missed events, and refreshes the access token if it has expired.
        if (failureCount > 0) dispatch(fetchSnapshot(workbookId));
      };
      socket.onmessage = () => dispatch(fetchSnapshot(workbookId));
      socket.onclose = () => {
        failureCount = Date.now() - openedAt > STABLE_CONNECTION_MS ? 1 : failureCount + 1;
        reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
      };
    };

    openSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  };

export default subscribeToEvents;
