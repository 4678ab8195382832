"""The connections and clients that one process shares between its requests or tasks."""

import httpx
import jwt
from celery import Celery
from cryptography.fernet import Fernet
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis
from sqlalchemy.orm import sessionmaker

from leavebook.config import Settings
from leavebook.database import create_database_engine
from leavebook.integrations.google_drive import DriveClient
from leavebook.integrations.google_oauth import OAuthClient
from leavebook.integrations.google_sheets import SheetsClient

JWT_ALGORITHM = "HS256"
REDIS_TIMEOUT_SECONDS = 5


class Resources:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.database = sessionmaker(self.engine, expire_on_commit=False)
        self.redis = Redis.from_url(
            settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS, max_connections=1_000
        )
        self.rate_limiter = FixedWindowRateLimiter(
            RedisStorage(settings.redis_url, connection_pool=self.redis.connection_pool)
        )
        self.task_queue = Celery("leavebook", broker=settings.redis_url, set_as_current=False)
        self.session_key = jwt.Key.load(settings.session_secret.get_secret_value(), JWT_ALGORITHM)
        self.token_cipher = Fernet(settings.token_encryption_key.get_secret_value())
        self._http_client = httpx.Client(timeout=settings.google_timeout_seconds)
        self.oauth = OAuthClient(settings, self._http_client)
        self.sheets = SheetsClient(settings.google_sheets_url, self._http_client)
        self.drive = DriveClient(settings.google_drive_url, self._http_client)

    def close(self) -> None:
        self._http_client.close()
        self.task_queue.close()
        self.redis.close()
        self.engine.dispose()
