"""Configuration from environment variables. Each process loads only the settings that it needs."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


class StorageSettings(BaseSettings):
    """Settings of the operator commands, shared by the API and the worker."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    redis_url: str = "redis://localhost:6379/0"
    plan_directory: Path = SERVER_DIRECTORY / "published_plans"

    @property
    def redis_prefix(self) -> str:
        """Prefix of Redis keys and channels, so that each database has its own queue and events."""
        return f"{make_url(self.database_url).database}:"


class WorkerSettings(StorageSettings):
    push_api_url: str = "https://exp.host/--/api/v2/push"
    push_access_token: SecretStr | None = None
    push_sweep_interval_seconds: float = Field(default=30, gt=0)


class ApiSettings(StorageSettings):
    token_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=5, gt=0)
    mail_from: str

    hourly_codes_per_address: int = Field(default=5, gt=0)
    hourly_codes_per_client: int = Field(default=60, gt=0)
    daily_failures_per_address: int = Field(default=20, gt=0)
    hourly_verifications_per_client: int = Field(default=120, gt=0)

    operator_name: str
    support_email: str
    app_store_url: str | None = None
    play_store_url: str | None = None
    apple_app_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprints: list[str] = []
