export { ApiClientContext, useApiClient } from "./ApiClientContext";
export { ApiError } from "./apiError";
export { default as createApiClient } from "./createApiClient";

export const getBody = (response) => response.data;
