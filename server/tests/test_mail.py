import pytest

from dev.mailbox import Mailbox, run_smtp_sink
from tests.support.api import get_error


class RejectingMailbox(Mailbox):
    def __init__(self, reply):
        super().__init__()
        self._reply = reply

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        return self._reply


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 No such user", (422, "email_rejected")),
        ("451 Try again later", (503, "mail_unavailable")),
    ],
)
def test_only_a_permanent_rejection_blames_the_address(start_api, reply, expected_error):
    with run_smtp_sink(RejectingMailbox(reply)) as smtp_port:
        assert get_error(start_api(smtp_port=smtp_port).request_code()) == expected_error


def test_code_is_not_sent_in_clear_text_when_starttls_is_required(start_api, mailbox):
    response = start_api(smtp_security="starttls").request_code()

    assert get_error(response) == (503, "mail_unavailable")
    assert mailbox.mails == []


def test_address_that_the_mail_server_cannot_encode_is_rejected(api):
    assert get_error(api.request_code("ınfo@example.com")) == (422, "email_rejected")
