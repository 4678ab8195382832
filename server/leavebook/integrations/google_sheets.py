from collections.abc import Iterable
from http import HTTPStatus
from typing import Any

import httpx
import orjson
from googleapiclient.errors import HttpError
from googleapiclient.http import HttpRequest

from leavebook.errors import (
    InvalidRequestError,
    LeavebookError,
    ProviderUnavailableError,
    RateLimitedError,
    UnconfirmedCallError,
    WorkbookUnavailableError,
)
from leavebook.integrations.google_service import build_service
from leavebook.integrations.google_transport import AuthorizedTransport, Credentials

# Google's quota refills each minute, and its 429 has no Retry-After.
QUOTA_RETRY_AFTER_SECONDS = 20
UPDATE_RESPONSE_FIELDS = "replies,updatedSpreadsheet.sheets.data.rowData.values.effectiveValue"


class RejectedCallError(InvalidRequestError):
    """Google's 400: a missing tab, a protected cell, an unsupported locale or another file type.

    Its message is localized, so the caller infers the cause from the call that it made.
    """


class SheetsClient:
    def __init__(self, api_url: str, http_client: httpx.Client) -> None:
        self._http_client = http_client
        service = build_service("sheets", "v4", api_url, http_client)
        # Building a resource is slow, so all users share these two.
        self._spreadsheets = service.spreadsheets()
        self._values = self._spreadsheets.values()

    def create_spreadsheet(self, credentials: Credentials, spreadsheet: dict[str, Any]) -> str:
        request = self._spreadsheets.create(body=spreadsheet, fields="spreadsheetId")
        return str(self._fetch_resource(credentials, request)["spreadsheetId"])

    def get_spreadsheet(
        self, credentials: Credentials, spreadsheet_id: str, *, fields: str
    ) -> dict[str, Any]:
        request = self._spreadsheets.get(spreadsheetId=spreadsheet_id, fields=fields)
        return self._fetch_resource(credentials, request)

    def get_values(self, credentials: Credentials, spreadsheet_id: str, ranges: list[str]) -> bytes:
        """Return the unformatted values of `ranges` as JSON, for `decode_values`."""
        request = self._values.batchGet(
            spreadsheetId=spreadsheet_id,
            ranges=ranges,
            majorDimension="COLUMNS",
            valueRenderOption="UNFORMATTED_VALUE",
            dateTimeRenderOption="SERIAL_NUMBER",
            prettyPrint=False,
        )
        return self._send_request(credentials, request)

    def update_spreadsheet(
        self,
        credentials: Credentials,
        spreadsheet_id: str,
        edits: Iterable[dict[str, Any]],
        *,
        response_range: str | None = None,
    ) -> dict[str, Any]:
        """Apply all of `edits` or none. The reply includes the cells of `response_range`."""
        body: dict[str, Any] = {"requests": list(edits)}
        if response_range:
            body |= {
                "includeSpreadsheetInResponse": True,
                "responseIncludeGridData": True,
                "responseRanges": [response_range],
            }
        request = self._spreadsheets.batchUpdate(
            spreadsheetId=spreadsheet_id, body=body, fields=UPDATE_RESPONSE_FIELDS
        )
        return self._fetch_resource(credentials, request)

    def _fetch_resource(self, credentials: Credentials, request: HttpRequest) -> dict[str, Any]:
        return dict(orjson.loads(self._send_request(credentials, request)))

    def _send_request(self, credentials: Credentials, request: HttpRequest) -> bytes:
        try:
            return bytes(request.execute(http=AuthorizedTransport(self._http_client, credentials)))
        except HttpError as error:
            raise _translate_error(error) from error


def decode_values(values_json: bytes) -> list[list[list[Any]]]:
    """Return the columns of each range in a `get_values` reply, in the order requested."""
    value_ranges = orjson.loads(values_json).get("valueRanges", [])
    return [value_range.get("values", []) for value_range in value_ranges]


def _translate_error(error: HttpError) -> LeavebookError:
    message = f"Google Sheets replied {error.status_code}: {error.reason}"
    # A 403 about the project or the token has an ErrorInfo detail; one about the file has none.
    is_about_file = b"google.rpc.ErrorInfo" not in error.content
    match error.status_code:
        case HTTPStatus.BAD_REQUEST:
            return RejectedCallError(message)
        case HTTPStatus.FORBIDDEN | HTTPStatus.NOT_FOUND if is_about_file:
            return WorkbookUnavailableError(message)
        case HTTPStatus.TOO_MANY_REQUESTS:
            return RateLimitedError(message, retry_after_seconds=QUOTA_RETRY_AFTER_SECONDS)
        case status_code if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            return UnconfirmedCallError(message)
        case _:
            return ProviderUnavailableError(message)
