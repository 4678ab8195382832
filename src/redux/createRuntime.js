import { configureStore } from "@reduxjs/toolkit";
import { QueryClient } from "@tanstack/react-query";
import { createApiClient } from "../api";
import { createTokenStore, expireSession } from "../features/auth";
import createPersistence from "./persistence";
import rootReducer from "./rootReducer";

// Previews of the sheet are fetched when their screen opens, and are never shown from a cache.
const QUERY_DEFAULTS = { retry: false, gcTime: 0, networkMode: "always" };

/** Restores the store from the phone, without the network, and connects it to the API client. */
const createRuntime = async (services) => {
  const persistence = createPersistence(services.storage);
  const tokenStore = createTokenStore(services.secureStore);
  const [preloadedState] = await Promise.all([persistence.loadState(), tokenStore.loadTokens()]);

  const queryClient = new QueryClient({
    defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS },
  });
  const apiClient = createApiClient({
    httpConfig: services.httpConfig,
    tokenStore,
    onSessionExpired: () => store.dispatch(expireSession()),
  });
  const saveState = () => persistence.saveState(store.getState);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { apiClient, saveState, services, tokenStore } },
        // These development checks would walk every row of every snapshot at each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  // A failed save is repeated at the next action. Where it matters, a thunk awaits its own.
  store.subscribe(() => saveState().catch((error) => console.warn("saveState failed", error)));
  if (!tokenStore.getTokens()) await store.dispatch(expireSession());
  return { store, apiClient, queryClient };
};

export default createRuntime;
