import logging

import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from pafta.app import create_production_app
from pafta.cli import app as cli_app
from pafta.settings import SERVER_DIRECTORY
from pafta.wallet.receipts import reject_receipt
from tests.support.api import get_error
from tests.support.payloads import make_purchase, make_request

OVERSIZED_BODY = b" " * (1024 * 1024 + 1)


@pytest.fixture
def production_environment(monkeypatch):
    environment = {
        "DATABASE_URL": "postgresql:///unused",
        "TOKEN_SECRET": "x" * 32,
        "SMTP_HOST": "localhost",
        "MAIL_FROM": "no-reply@example.com",
        "OPERATOR_NAME": "Example Ltd",
        "SUPPORT_EMAIL": "support@example.com",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def test_committed_openapi_document_is_current():
    expected_document = CliRunner().invoke(cli_app, ["openapi"]).stdout

    committed_document = (SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8")
    assert committed_document == expected_document, "Run: python -m pafta openapi > openapi.json"


@pytest.mark.parametrize("secret", ["", "short-secret"])
def test_production_refuses_to_start_without_a_long_secret(
    production_environment, monkeypatch, secret
):
    monkeypatch.setenv("TOKEN_SECRET", secret)

    with pytest.raises(ValidationError, match="token_secret"):
        create_production_app()


def test_production_verifies_no_receipt(production_environment):
    assert create_production_app().state.services.verify_receipt is reject_receipt


def test_production_app_has_no_development_route(api):
    assert get_error(api.post("/dev/sign-in")) == (404, "not_found")


def test_production_app_has_no_cors(api):
    response = api.get("/listings", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_wrong_method_has_an_error_code(api):
    assert get_error(api.delete("/listings")) == (405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"{", b"\xff", b'{"email": "\\ud800@example.com"}'])
def test_malformed_json_is_an_invalid_request(api, content):
    response = api.post("/auth/code", {"Content-Type": "application/json"}, content=content)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_body_over_one_mebibyte_is_refused(api, content):
    response = api.post("/auth/code", {"Content-Type": "application/json"}, content=content)

    assert get_error(response) == (413, "body_too_large")


def test_unexpected_exception_is_a_json_error_without_details(start_api):
    def raise_error(receipt):
        raise RuntimeError("internal detail")

    user = start_api(verify_receipt=raise_error).sign_in()

    response = user.put("/wallet", json={"entries": [make_purchase()]})

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_validation_error_does_not_echo_the_value(user):
    assert "4915123" not in user.post("/requests", json=make_request(phone="+4915123456789")).text


def test_logs_hold_no_token_code_or_phone_number(api, caplog):
    for logger_name in ("pafta", "uvicorn", "sqlalchemy.engine"):
        caplog.set_level(logging.INFO, logger_name)

    user = api.sign_in()
    user.post("/requests", json=make_request()).raise_for_status()

    assert "INSERT INTO buyer_requests" in caplog.text
    for secret in (user.token, f"'{api.get_last_code()}'", "5321234567"):
        assert secret not in caplog.text
