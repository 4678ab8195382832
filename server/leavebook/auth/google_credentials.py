from cryptography.fernet import InvalidToken

from leavebook.auth.models import User
from leavebook.auth.sessions import end_sessions
from leavebook.errors import UnauthenticatedError
from leavebook.integrations.google_oauth import AccessToken
from leavebook.resources import Resources

EXPIRY_MARGIN_SECONDS = 120


class GoogleCredentials:
    """One user's Google tokens: the refresh token in MySQL and the access token in Redis."""

    def __init__(self, resources: Resources, user_id: int) -> None:
        self._resources = resources
        self._user_id = user_id
        self._cache_key = f"user:{user_id}:google_access_token"

    def get_access_token(self) -> str:
        encrypted_token = self._resources.redis.get(self._cache_key)
        return self._decrypt_token(encrypted_token) or self.refresh_access_token()

    def refresh_access_token(self) -> str:
        """Get a new access token. When the grant has ended, so do all of the user's sessions."""
        try:
            access_token = self._resources.oauth.refresh_access_token(self._load_refresh_token())
        except UnauthenticatedError:
            end_sessions(self._resources, user_id=self._user_id)
            raise
        self.store_access_token(access_token)
        return access_token.value

    def store_access_token(self, access_token: AccessToken) -> None:
        self._resources.redis.set(
            self._cache_key,
            self._resources.token_cipher.encrypt(access_token.value.encode()),
            ex=max(1, access_token.lifetime_seconds - EXPIRY_MARGIN_SECONDS),
        )

    def delete_access_token(self) -> None:
        self._resources.redis.delete(self._cache_key)

    def _load_refresh_token(self) -> str:
        with self._resources.database() as session:
            encrypted_token = session.get_one(User, self._user_id).encrypted_google_token
        refresh_token = self._decrypt_token(encrypted_token)
        if refresh_token is None:
            raise UnauthenticatedError(f"No usable Google token is stored for user {self._user_id}")
        return refresh_token

    def _decrypt_token(self, encrypted_token: bytes | str | None) -> str | None:
        """Return None for no token, and for one encrypted with an earlier TOKEN_ENCRYPTION_KEY."""
        try:
            return self._resources.token_cipher.decrypt(encrypted_token or "").decode()
        except InvalidToken:
            return None
