import { isCancel } from "axios";

/** A failed API call. `code` is the server's error code, "unreachable" or "aborted". */
export class ApiError extends Error {
  constructor(code, { details = {}, retryAfterMs = 0 } = {}) {
    super(`API call failed with code ${code}`);
    this.code = code;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
  }
}

export const convertAxiosError = (error) => {
  if (isCancel(error)) return new ApiError("aborted");
  /** @type {import("./schema").ErrorResponse | undefined} */
  const body = error.response?.data;
  // A reply without our error body comes from a proxy or a captive portal, whatever its status.
  return new ApiError(body?.details ? body.code : "unreachable", {
    details: body?.details,
    retryAfterMs: Number(error.response?.headers["retry-after"]) * 1000 || 0,
  });
};
