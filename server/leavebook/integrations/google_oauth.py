from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

import httpx
import httpx2
import jwt
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import OAuth2Client
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri

from leavebook.config import Settings
from leavebook.errors import AccessDeniedError, ProviderUnavailableError, UnauthenticatedError

SHEETS_SCOPE = "https://www.googleapis.com/auth/spreadsheets"
DRIVE_FILE_SCOPE = "https://www.googleapis.com/auth/drive.file"
SCOPES = ("openid", "email", "profile", SHEETS_SCOPE, DRIVE_FILE_SCOPE)
ISSUERS = ("https://accounts.google.com", "accounts.google.com")
CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True)
class AccessToken:
    value: str
    lifetime_seconds: int


@dataclass(frozen=True)
class Grant:
    subject: str
    email: str
    name: str
    refresh_token: str
    access_token: AccessToken


class OAuthClient:
    """Raises UnauthenticatedError for Google's `invalid_grant`, and for nothing else."""

    def __init__(self, settings: Settings, http_client: httpx.Client) -> None:
        self._settings = settings
        self._http_client = http_client
        self._redirect_uri = f"{settings.public_url}/auth/redirect"
        self._ssl_context = httpx.create_ssl_context()

    def build_authorization_url(self, *, state: str, code_challenge: str) -> str:
        url: str = prepare_grant_uri(
            self._settings.google_authorization_url,
            client_id=self._settings.google_client_id,
            response_type="code",
            redirect_uri=self._redirect_uri,
            scope=" ".join(SCOPES),
            state=state,
            code_challenge=code_challenge,
            code_challenge_method="S256",
            # Google issues a refresh token at every sign-in only with both of these.
            access_type="offline",
            prompt="consent",
        )
        return url

    def exchange_code(self, *, code: str, code_verifier: str) -> Grant:
        with self._open_session() as session:
            token = session.fetch_token(
                self._settings.google_token_url, code=code, code_verifier=code_verifier
            )
            claims = self._verify_id_token(token["id_token"])
        # The exchange succeeds even when the user unticked a scope on the consent page.
        if SHEETS_SCOPE not in token["scope"].split():
            raise AccessDeniedError(f"The scope {SHEETS_SCOPE} was not granted")
        if claims.get("email_verified") not in (True, "true"):
            raise AccessDeniedError("The Google account's email is not verified")
        return Grant(
            subject=claims["sub"],
            email=claims["email"].lower(),
            name=claims.get("name") or claims["email"],
            refresh_token=token["refresh_token"],
            access_token=AccessToken(token["access_token"], token["expires_in"]),
        )

    def refresh_access_token(self, refresh_token: str) -> AccessToken:
        with self._open_session() as session:
            token = session.refresh_token(self._settings.google_token_url, refresh_token)
        return AccessToken(token["access_token"], token["expires_in"])

    def _verify_id_token(self, id_token: str) -> dict[str, Any]:
        response = self._http_client.get(self._settings.google_jwks_url).raise_for_status()
        key_id = jwt.get_unverified_header(id_token)["kid"]
        return jwt.decode(
            id_token,
            jwt.PyJWKSet.from_dict(response.json())[key_id],
            algorithms=["RS256"],
            audience=self._settings.google_client_id,
            issuer=ISSUERS,
            leeway=CLOCK_SKEW_SECONDS,
        )

    @contextmanager
    def _open_session(self) -> Iterator[OAuth2Client]:
        try:
            # An Authlib client holds the last token that it fetched, so users cannot share one.
            with OAuth2Client(
                client_id=self._settings.google_client_id,
                client_secret=self._settings.google_client_secret.get_secret_value(),
                token_endpoint_auth_method="client_secret_post",
                redirect_uri=self._redirect_uri,
                timeout=self._settings.google_timeout_seconds,
                verify=self._ssl_context,
            ) as session:
                yield session
        except OAuthError as error:
            if error.error == "invalid_grant":
                raise UnauthenticatedError("Google rejected the code or refresh token") from error
            raise ProviderUnavailableError(f"Google OAuth replied {error.error}") from error
        except (httpx.HTTPError, httpx2.HTTPError, jwt.PyJWTError) as error:
            raise ProviderUnavailableError(f"Google OAuth failed: {error!r}") from error
