from http import HTTPStatus
from typing import Any

import httpx
import orjson
from googleapiclient.errors import HttpError
from googleapiclient.http import HttpRequest

from leavebook.errors import PermissionDeniedError, ProviderUnavailableError
from leavebook.integrations.google_service import build_service
from leavebook.integrations.google_transport import AuthorizedTransport, Credentials

READ_ONLY_ROLES = frozenset({"reader", "commenter"})
REFUSAL_STATUSES = frozenset({HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND})


class DriveClient:
    """Raises PermissionDeniedError without the `drive.file` scope or for a file outside it."""

    def __init__(self, api_url: str, http_client: httpx.Client) -> None:
        self._http_client = http_client
        service = build_service("drive", "v3", api_url, http_client)
        self._permissions = service.permissions()

    def list_editor_emails(self, credentials: Credentials, file_id: str) -> set[str]:
        emails = set()
        request = self._permissions.list(
            fileId=file_id,
            fields="nextPageToken,permissions(emailAddress,role)",
            supportsAllDrives=True,
        )
        while request is not None:
            page = self._fetch_resource(credentials, request)
            for permission in page.get("permissions", []):
                if "emailAddress" in permission and permission["role"] not in READ_ONLY_ROLES:
                    emails.add(permission["emailAddress"].lower())
            request = self._permissions.list_next(request, page)
        return emails

    def add_editor(self, credentials: Credentials, file_id: str, email: str, message: str) -> None:
        """Share the file. Google mails the invitation, with `message` in it."""
        request = self._permissions.create(
            fileId=file_id,
            body={"type": "user", "role": "writer", "emailAddress": email},
            emailMessage=message,
            supportsAllDrives=True,
        )
        self._fetch_resource(credentials, request)

    def _fetch_resource(self, credentials: Credentials, request: HttpRequest) -> dict[str, Any]:
        try:
            reply = request.execute(http=AuthorizedTransport(self._http_client, credentials))
        except HttpError as error:
            message = f"Google Drive replied {error.status_code}: {error.reason}"
            if error.status_code in REFUSAL_STATUSES:
                raise PermissionDeniedError(message) from error
            raise ProviderUnavailableError(message) from error
        return dict(orjson.loads(reply))
