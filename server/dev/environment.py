"""The settings that point the server at fake Google. Nothing else differs from production."""

import os
from urllib.parse import urlsplit

from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/leavebook"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
CLIENT_ID = "leavebook-dev.apps.example"
CLIENT_SECRET = "leavebook-dev-secret"
# Each of these profiles gets a MySQL database and a Redis database of its own.
REDIS_DATABASES_BY_PROFILE = {"benchmark": 13, "e2e": 14, "test": 15}


def build_environment(
    *, profile: str | None, api_url: str, google_url: str, smtp_port: int
) -> dict[str, str]:
    return {
        "DATABASE_URL": get_database_url(profile),
        "REDIS_URL": get_redis_url(profile),
        "PUBLIC_URL": api_url,
        "SESSION_SECRET": "development-only-session-secret-0123456789",
        "TOKEN_ENCRYPTION_KEY": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
        "GOOGLE_CLIENT_ID": CLIENT_ID,
        "GOOGLE_CLIENT_SECRET": CLIENT_SECRET,
        "GOOGLE_AUTHORIZATION_URL": f"{google_url}/o/oauth2/v2/auth",
        "GOOGLE_TOKEN_URL": f"{google_url}/token",
        "GOOGLE_JWKS_URL": f"{google_url}/oauth2/v3/certs",
        "GOOGLE_SHEETS_URL": f"{google_url}/",
        "GOOGLE_DRIVE_URL": f"{google_url}/drive/v3/",
        "GOOGLE_DOCS_URL": google_url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Leavebook <leavebook@dev.example>",
    }


def get_database_url(profile: str | None) -> str:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    if profile:
        url = url.set(database=f"{url.database}_{profile}")
    return url.render_as_string(hide_password=False)


def get_redis_url(profile: str | None) -> str:
    url = urlsplit(os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL)
    if profile:
        url = url._replace(path=f"/{REDIS_DATABASES_BY_PROFILE[profile]}")
    return url.geturl()
