import axios from "axios";
import { convertAxiosError } from "./apiError";

// Longer than the server's wait for a workbook's lock.
const TIMEOUT_MS = 40_000;

/**
 * Returns an axios instance that authenticates its calls and rejects with an ApiError.
 * A call with `isPublic: true` gets no token and outlives the session.
 */
const createApiClient = ({ httpConfig, tokenStore, onSessionExpired }) => {
  const client = axios.create({
    timeout: TIMEOUT_MS,
    // With these, a captive portal's HTML page is a failure instead of a reply.
    responseType: "json",
    transitional: { silentJSONParsing: false },
    ...httpConfig,
  });
  let pendingRefresh = null;

  const refreshAccessToken = async (signal) => {
    const { refreshToken } = tokenStore.getTokens();
    try {
      const { data } = await client.post(
        "/auth/refresh",
        { refreshToken },
        { isPublic: true, signal },
      );
      await tokenStore.saveTokens({ refreshToken, accessToken: data.accessToken });
    } catch (error) {
      // Only a refusal ends the session; an unreachable server does not.
      if (error.code === "unauthenticated") onSessionExpired();
      throw error;
    }
  };

  const authorizeCall = (config) => {
    if (!config.isPublic) {
      config.signal ??= tokenStore.getSessionSignal();
      config.headers.Authorization = `Bearer ${tokenStore.getTokens()?.accessToken}`;
    }
    return config;
  };

  const retryAfterRefresh = async (axiosError) => {
    const error = convertAxiosError(axiosError);
    const { config } = axiosError;
    if (error.code !== "unauthenticated" || config.isPublic) throw error;
    if (config.isRetry) {
      onSessionExpired();
      throw error;
    }
    pendingRefresh ??= refreshAccessToken(config.signal).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return client.request({ ...config, isRetry: true });
  };

  client.interceptors.request.use(authorizeCall, null, { synchronous: true });
  client.interceptors.response.use(null, retryAfterRefresh);
  return client;
};

export default createApiClient;
