"""Settings, read from the environment. docs/deployment.md describes each one."""

from typing import Literal

from cryptography.fernet import Fernet
from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    token_encryption_key: SecretStr
    app_redirect_uris: list[str] = ["leavebook://auth"]
    cors_origins: list[str] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    google_client_id: str
    google_client_secret: SecretStr
    google_authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    google_token_url: str = "https://oauth2.googleapis.com/token"
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    google_sheets_url: str = "https://sheets.googleapis.com/"
    google_drive_url: str = "https://www.googleapis.com/drive/v3/"
    google_docs_url: str = "https://docs.google.com"
    google_timeout_seconds: PositiveFloat = 15
    google_reads_per_minute: PositiveInt = 300

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    mails_per_workbook_per_day: PositiveInt = 500

    open_poll_interval_seconds: PositiveFloat = 10
    idle_poll_interval_seconds: PositiveFloat = 900
    sign_in_calls_per_minute: PositiveInt = 120
    writes_per_minute: PositiveInt = 60

    @field_validator("token_encryption_key")
    @classmethod
    def check_fernet_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")
