"""The sign-in flow. The app holds the PKCE verifier, so an intercepted code is of no use."""

import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from leavebook.auth import sessions
from leavebook.auth.google_credentials import GoogleCredentials
from leavebook.auth.models import User
from leavebook.auth.schemas import Account, SignInCallbackBody, SignInResponse
from leavebook.errors import AccessDeniedError, InvalidRequestError, UnauthenticatedError
from leavebook.integrations.google_oauth import Grant
from leavebook.resources import Resources

STATE_LIFETIME = timedelta(minutes=15)


def start_sign_in(resources: Resources, *, redirect_uri: str, code_challenge: str) -> str:
    """Return the URL of Google's consent page."""
    if redirect_uri not in resources.settings.app_redirect_uris:
        raise InvalidRequestError("redirectUri is not in APP_REDIRECT_URIS")
    state = secrets.token_urlsafe(32)
    resources.redis.set(_get_state_key(state), redirect_uri, ex=STATE_LIFETIME)
    return resources.oauth.build_authorization_url(state=state, code_challenge=code_challenge)


def build_app_redirect_url(
    resources: Resources, *, state: str, code: str | None, error: str | None
) -> str | None:
    """Return None when `state` is unknown or expired."""
    redirect_uri = resources.redis.get(_get_state_key(state))
    if not isinstance(redirect_uri, bytes):
        return None
    result = {"code": code} if code else {"error": error or "access_denied"}
    return f"{redirect_uri.decode()}?{urlencode({'state': state, **result})}"


def complete_sign_in(resources: Resources, callback: SignInCallbackBody) -> SignInResponse:
    if not resources.redis.delete(_get_state_key(callback.state)):
        raise UnauthenticatedError("state is unknown, expired or already used")
    if callback.error or not callback.code:
        raise AccessDeniedError("Google returned no authorization code")
    grant = resources.oauth.exchange_code(code=callback.code, code_verifier=callback.code_verifier)
    account = _save_user(resources, grant)
    GoogleCredentials(resources, account.id).store_access_token(grant.access_token)
    return sessions.create_session(resources, account)


def sign_out(resources: Resources, access_token: str) -> None:
    # An expired token may still end its own session, so the app needs no refresh to sign out.
    session_id = sessions.decode_session_id(resources, access_token, allow_expired=True)
    account = sessions.get_session_account(resources, session_id)
    sessions.end_sessions(resources, user_id=account.id, session_id=session_id)
    GoogleCredentials(resources, account.id).delete_access_token()


def _save_user(resources: Resources, grant: Grant) -> Account:
    encrypted_token = resources.token_cipher.encrypt(grant.refresh_token.encode()).decode()
    values = {"email": grant.email, "name": grant.name, "encrypted_google_token": encrypted_token}
    with resources.database.begin() as session:
        session.execute(
            insert(User)
            .values(google_subject=grant.subject, **values)
            .on_duplicate_key_update(values)
        )
        user_id = session.scalars(select(User.id).where(User.google_subject == grant.subject)).one()
    return Account(id=user_id, email=grant.email, name=grant.name)


def _get_state_key(state: str) -> str:
    return f"sign_in_state:{state}"
