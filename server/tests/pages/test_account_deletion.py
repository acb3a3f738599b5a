import re

import pytest

from tests.support.api import CODE_VERIFIER
from tests.support.database import count_rows


def start_deletion(api, email="user@example.com"):
    """Return the hidden fields of the confirmation form."""
    html = api.post("/delete-account", data={"email": email}).text
    return dict(re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', html))


def confirm_deletion(api, form, code):
    return api.post("/delete-account/confirm", data=form | {"code": code})


def test_emailed_code_deletes_the_account(api, user):
    form = start_deletion(api, " User@Example.com")

    response = confirm_deletion(api, form, api.get_last_code())

    assert "Your account is deleted" in response.text
    assert user.get("/account").status_code == 401


def test_mail_says_that_the_code_deletes_the_account(api, mailbox):
    start_deletion(api)

    assert "delete your Pafta account" in mailbox.mails[-1].subject


@pytest.mark.parametrize("digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])
def test_code_may_have_spaces_and_eastern_digits(api, user, digits):
    form = start_deletion(api)
    code = api.get_last_code().translate(str.maketrans("0123456789", digits))

    assert confirm_deletion(api, form, f" {code[:3]} {code[3:]}").status_code == 200


def test_wrong_code_keeps_the_account_and_the_form(api, user):
    form = start_deletion(api)

    html = confirm_deletion(api, form, api.get_wrong_code()).text

    assert "That code is not right" in html
    assert form["code_verifier"] in html
    assert user.get("/account").status_code == 200


def test_sign_in_code_does_not_delete(api, user):
    api.request_code()
    form = {"email": "user@example.com", "code_verifier": CODE_VERIFIER}

    confirm_deletion(api, form, api.get_last_code())

    assert user.get("/account").status_code == 200


def test_unknown_address_gets_the_same_pages_and_no_account(api, session):
    form = start_deletion(api, "unknown@example.com")

    assert confirm_deletion(api, form, api.get_last_code()).status_code == 200
    assert "accounts" not in count_rows(session)


def test_invalid_address_is_shown_again_as_text(api):
    html = api.post("/delete-account", data={"email": '"><b>'}).text

    assert "Check the email address" in html
    assert 'value="&#34;&gt;&lt;b&gt;"' in html


def test_rate_limit_is_explained_on_the_page(start_api):
    api = start_api(hourly_codes_per_address=1)
    start_deletion(api)

    assert (
        "Too many attempts" in api.post("/delete-account", data={"email": "user@example.com"}).text
    )
