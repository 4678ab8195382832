"""Every error that the API reports. The app acts on `code` and translates it with `details`."""

from typing import ClassVar, Literal

ErrorCode = Literal[
    "access_denied",
    "employee_not_found",
    "file_too_large",
    "insufficient_balance",
    "internal_error",
    "invalid_file",
    "invalid_request",
    "invalid_url",
    "layout",
    "no_working_days",
    "outside_leave_year",
    "permission_denied",
    "provider_unavailable",
    "rate_limited",
    "request_not_found",
    "request_not_pending",
    "request_overlap",
    "row_limit_exceeded",
    "unauthenticated",
    "workbook_read_only",
    "workbook_unavailable",
]


class LeavebookError(Exception):
    code: ClassVar[ErrorCode] = "internal_error"
    status_code: ClassVar[int] = 500

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class UnauthenticatedError(LeavebookError):
    code = "unauthenticated"
    status_code = 401


class AccessDeniedError(LeavebookError):
    code = "access_denied"
    status_code = 403


class EmployeeNotFoundError(LeavebookError):
    code = "employee_not_found"
    status_code = 403


class PermissionDeniedError(LeavebookError):
    code = "permission_denied"
    status_code = 403


class WorkbookReadOnlyError(LeavebookError):
    code = "workbook_read_only"
    status_code = 403


class WorkbookUnavailableError(LeavebookError):
    code = "workbook_unavailable"
    status_code = 404


class RequestOverlapError(LeavebookError):
    code = "request_overlap"
    status_code = 409


class InsufficientBalanceError(LeavebookError):
    code = "insufficient_balance"
    status_code = 409


class RequestNotPendingError(LeavebookError):
    code = "request_not_pending"
    status_code = 409


class RequestNotFoundError(LeavebookError):
    code = "request_not_found"
    status_code = 409


class FileTooLargeError(LeavebookError):
    code = "file_too_large"
    status_code = 413


class LayoutError(LeavebookError):
    code = "layout"
    status_code = 422


class RowLimitExceededError(LeavebookError):
    code = "row_limit_exceeded"
    status_code = 422


class InvalidFileError(LeavebookError):
    code = "invalid_file"
    status_code = 422


class InvalidRequestError(LeavebookError):
    code = "invalid_request"
    status_code = 422


class InvalidUrlError(LeavebookError):
    code = "invalid_url"
    status_code = 422


class NoWorkingDaysError(LeavebookError):
    code = "no_working_days"
    status_code = 422


class OutsideLeaveYearError(LeavebookError):
    code = "outside_leave_year"
    status_code = 422


class RateLimitedError(LeavebookError):
    code = "rate_limited"
    status_code = 429


class ProviderUnavailableError(LeavebookError):
    code = "provider_unavailable"
    status_code = 503


class UnconfirmedCallError(ProviderUnavailableError):
    """A call got no definite reply from Google: a write may have committed, or may yet commit."""
