"""An httpx transport for Google's API client.

The client's default, httplib2, is not thread-safe and resends a POST after a dropped connection,
which would append a row twice.
"""

from http import HTTPStatus
from typing import Any, Protocol

import httplib2
import httpx

from leavebook.errors import ProviderUnavailableError, UnconfirmedCallError


class Credentials(Protocol):
    def get_access_token(self) -> str: ...

    def refresh_access_token(self) -> str: ...


class AuthorizedTransport:
    """Implements `httplib2.Http.request` for one user."""

    def __init__(self, http_client: httpx.Client, credentials: Credentials) -> None:
        self._http_client = http_client
        self._credentials = credentials

    def request(
        self, uri: str, method: str, body: str | None, headers: dict[str, str]
    ) -> tuple[Any, bytes]:
        def send_request(access_token: str) -> tuple[int, bytes]:
            authorized_headers = {**headers, "authorization": f"Bearer {access_token}"}
            # Streamed, because a response is in a reference cycle and would keep its body alive.
            with self._http_client.stream(
                method, uri, content=body, headers=authorized_headers
            ) as response:
                return response.status_code, b"".join(response.iter_bytes())

        try:
            status_code, content = send_request(self._credentials.get_access_token())
            # Google applies nothing when it rejects the token, so this resend cannot duplicate.
            if status_code == HTTPStatus.UNAUTHORIZED:
                status_code, content = send_request(self._credentials.refresh_access_token())
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise ProviderUnavailableError(f"Cannot connect to Google: {error!r}") from error
        except httpx.HTTPError as error:
            raise UnconfirmedCallError(f"No reply from Google: {error!r}") from error
        return httplib2.Response({"status": str(status_code)}), content
