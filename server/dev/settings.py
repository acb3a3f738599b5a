from typing import Any

from pafta.settings import ApiSettings

# High enough for a test run that signs in for every test from one address.
RELAXED_RATE_LIMIT = 100_000


def create_dev_settings(**overrides: Any) -> ApiSettings:
    defaults: dict[str, Any] = {
        "token_secret": "development-secret-that-protects-nothing",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "smtp_username": None,
        "smtp_password": None,
        "mail_from": "Pafta <no-reply@example.com>",
        "hourly_codes_per_address": RELAXED_RATE_LIMIT,
        "hourly_codes_per_client": RELAXED_RATE_LIMIT,
        "hourly_verifications_per_client": RELAXED_RATE_LIMIT,
        "operator_name": "Example Ltd",
        "support_email": "support@example.com",
        "app_store_url": "https://example.com/app-store",
        "play_store_url": "https://example.com/google-play",
    }
    return ApiSettings(**defaults | overrides)
