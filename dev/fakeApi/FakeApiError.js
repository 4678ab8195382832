const STATUSES_BY_CODE = {
  unauthenticated: 401,
  access_denied: 403,
  employee_not_found: 403,
  workbook_read_only: 403,
  workbook_unavailable: 404,
  insufficient_balance: 409,
  request_not_found: 409,
  request_not_pending: 409,
  request_overlap: 409,
  rate_limited: 429,
  provider_unavailable: 503,
};

export default class FakeApiError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.reply = {
      status: STATUSES_BY_CODE[code] ?? 422,
      headers: { "retry-after": details.retryAfterSeconds },
      data: { code, message: code, details },
    };
  }
}
