from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from pafta.auth.models import EmailCode
from pafta.clock import get_current_time
from pafta.i18n import Language, translate_message
from tests.support.api import get_error, get_invalid_fields, run_concurrently
from tests.support.database import move_to_past


def test_emailed_code_is_exchanged_for_a_working_token(api):
    api.request_code()

    token = api.verify_code(api.get_last_code()).json()

    account = replace(api, token=token["access_token"]).get("/account").json()
    assert token["token_type"] == "bearer"
    assert account == {"id": token["account_id"], "email": "user@example.com"}


@pytest.mark.parametrize("language", Language)
def test_mail_is_in_the_requested_language(api, mailbox, language):
    api.request_code(language=language)

    mail = mailbox.find_last_mail("user@example.com")
    assert mail.subject == translate_message(language, "mail_sign_in_subject", code=mail.code)
    assert translate_message(language, "mail_sign_in_instruction") in mail.text


@pytest.mark.parametrize(
    "spelling", [" Info@Mail.Example.com ", "INFO@MAIL.EXAMPLE.COM", "İnfo@MAİL.example.com"]
)
def test_spellings_of_an_address_share_one_account(api, spelling):
    expected_account = api.sign_in("info@mail.example.com").get("/account").json()

    assert api.sign_in(spelling).get("/account").json() == expected_account


@pytest.mark.parametrize(
    "email", ["", "user", "user@example", "a@example.com\r\nBcc: b@example.com"]
)
def test_malformed_address_is_refused_and_gets_no_mail(api, mailbox, email):
    assert get_invalid_fields(api.request_code(email)) == ["email"]
    assert mailbox.mails == []


def test_known_and_unknown_addresses_get_the_same_reply(api, user):
    known, unknown = api.request_code("user@example.com"), api.request_code("new@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_wrong_code_is_an_oauth_invalid_grant(api):
    api.request_code()

    response = api.verify_code(api.get_wrong_code())

    assert get_error(response) == (400, "invalid_code")
    assert response.json()["error"] == "invalid_grant"


def test_malformed_token_request_has_an_oauth_error_too(api):
    assert api.verify_code("12345").json()["error"] == "invalid_request"


def test_code_is_redeemed_once_among_concurrent_attempts(api):
    api.request_code()

    statuses = run_concurrently(lambda _: api.verify_code(api.get_last_code()).status_code, 10)

    assert sorted(statuses) == [200] + [400] * 9


def test_code_lasts_ten_minutes(api, session):
    earliest_expiry = get_current_time() + timedelta(minutes=10)
    api.request_code()
    latest_expiry = get_current_time() + timedelta(minutes=10)

    assert earliest_expiry <= session.exec(select(EmailCode.expires_at)).one() <= latest_expiry


def test_expired_code_is_refused(api, session):
    api.request_code()
    move_to_past(session, EmailCode.expires_at)

    assert get_error(api.verify_code(api.get_last_code())) == (400, "code_expired")


@pytest.mark.parametrize("field", [{"code_verifier": "x" * 43}, {"email": "other@example.com"}])
def test_code_is_bound_to_its_request(api, field):
    api.request_code()

    assert get_error(api.verify_code(api.get_last_code(), **field)) == (400, "code_expired")


def test_request_from_another_device_does_not_void_the_code(api):
    api.request_code()
    code = api.get_last_code()
    api.request_code(codeChallenge="x" * 43)

    assert api.verify_code(code).status_code == 200


def test_fifth_attempt_may_succeed(api):
    api.request_code()
    for _ in range(4):
        api.verify_code(api.get_wrong_code())

    assert api.verify_code(api.get_last_code()).status_code == 200


def test_correct_code_is_void_after_five_failures(api):
    api.request_code()
    for _ in range(5):
        api.verify_code(api.get_wrong_code())

    assert get_error(api.verify_code(api.get_last_code())) == (400, "too_many_attempts")


def test_concurrent_failures_get_five_comparisons(api):
    api.request_code()

    errors = run_concurrently(lambda _: get_error(api.verify_code(api.get_wrong_code())), 20)

    assert errors.count((400, "invalid_code")) == 5


def test_stored_code_reveals_neither_code_nor_address(api, session):
    api.request_code()

    stored_values = session.exec(select(EmailCode)).one().model_dump().values()

    assert api.get_last_code() not in stored_values
    assert "user@example.com" not in stored_values
