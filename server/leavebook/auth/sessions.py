"""The app's own sessions: a short-lived JWT, and a refresh token that is stored hashed."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta

import jwt
from sqlalchemy import delete, exists, select, update

from leavebook.auth.models import User, UserSession
from leavebook.auth.schemas import Account, SignInResponse
from leavebook.errors import UnauthenticatedError
from leavebook.resources import JWT_ALGORITHM, Resources

ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
SESSION_IDLE_LIFETIME = timedelta(days=180)
# Redis holds each session's account for this long, which keeps MySQL out of most API calls.
ACCOUNT_CACHE_LIFETIME = timedelta(minutes=1)
ENDED_MARKER = b"ended"


def create_session(resources: Resources, account: Account) -> SignInResponse:
    refresh_token = secrets.token_urlsafe(32)
    user_session = UserSession(
        id=secrets.token_hex(16),
        user_id=account.id,
        refresh_token_hash=_hash_token(refresh_token),
        expires_at=datetime.now(UTC) + SESSION_IDLE_LIFETIME,
    )
    with resources.database.begin() as session:
        session.add(user_session)
    access_token = _issue_access_token(resources, user_session.id)
    return SignInResponse(access_token=access_token, refresh_token=refresh_token, user=account)


def refresh_session(resources: Resources, refresh_token: str) -> str:
    """Return a new access token. `refresh_token` stays valid, so a lost reply signs nobody out."""
    now = datetime.now(UTC)
    with resources.database.begin() as session:
        user_session = session.scalar(
            select(UserSession)
            .where(UserSession.refresh_token_hash == _hash_token(refresh_token))
            .where(UserSession.expires_at > now)
            .with_for_update()
        )
        if user_session is None:
            raise UnauthenticatedError("refreshToken is unknown or expired")
        user_session.expires_at = now + SESSION_IDLE_LIFETIME
    return _issue_access_token(resources, user_session.id)


def decode_session_id(
    resources: Resources, access_token: str, *, allow_expired: bool = False
) -> str:
    try:
        claims = jwt.decode(
            access_token,
            resources.session_key,
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sid"], "verify_exp": not allow_expired},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The access token is invalid or expired") from error
    return str(claims["sid"])


def get_session_account(resources: Resources, session_id: str) -> Account:
    cache_key = _get_account_key(session_id)
    cached_account = resources.redis.get(cache_key)
    if cached_account and cached_account != ENDED_MARKER:
        return Account.model_validate_json(cached_account)

    with resources.database() as session:
        user = session.scalar(select(User).join(UserSession).where(UserSession.id == session_id))
    if user is None:
        raise UnauthenticatedError("The session has ended")
    account = Account(id=user.id, email=user.email, name=user.name)
    # `nx` keeps the marker of a sign-out that happened since the query.
    resources.redis.set(cache_key, account.model_dump_json(), ex=ACCOUNT_CACHE_LIFETIME, nx=True)
    return account


def end_sessions(resources: Resources, *, user_id: int, session_id: str | None = None) -> None:
    """End one session, or all of the user's. With the last one goes the stored Google token."""
    query = select(UserSession.id).where(UserSession.user_id == user_id)
    if session_id:
        query = query.where(UserSession.id == session_id)
    has_session = exists().where(
        UserSession.user_id == user_id, UserSession.expires_at > datetime.now(UTC)
    )
    with resources.database.begin() as session:
        ended_ids = session.scalars(query).all()
        for ended_id in ended_ids:
            resources.redis.set(_get_account_key(ended_id), ENDED_MARKER, ex=ACCOUNT_CACHE_LIFETIME)
        session.execute(delete(UserSession).where(UserSession.id.in_(ended_ids)))
        session.execute(
            update(User).where(User.id == user_id, ~has_session).values(encrypted_google_token=None)
        )
    for ended_id in ended_ids:
        resources.redis.publish(get_session_channel(ended_id), "ended")


def end_expired_sessions(resources: Resources) -> None:
    """Clean up after phones that signed out while offline, or that removed the app."""
    with resources.database() as session:
        query = select(UserSession).where(UserSession.expires_at <= datetime.now(UTC))
        expired_sessions = session.scalars(query).all()
    for expired_session in expired_sessions:
        end_sessions(resources, user_id=expired_session.user_id, session_id=expired_session.id)


def get_session_channel(session_id: str) -> str:
    """Return the Redis channel that announces the end of a session."""
    return f"session:{session_id}"


def _get_account_key(session_id: str) -> str:
    return f"session:{session_id}:account"


def _issue_access_token(resources: Resources, session_id: str) -> str:
    claims = {"sid": session_id, "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, resources.session_key, JWT_ALGORITHM)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
