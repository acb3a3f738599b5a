from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from enum import StrEnum

from pafta.auth.schemas import CodeRequest
from pafta.clock import get_current_time
from pafta.i18n import translate_message
from pafta.templating import template_environment


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETION = "deletion"


def compose_code_mail(
    sender: str, request: CodeRequest, purpose: CodePurpose, code: str
) -> EmailMessage:
    language = request.language
    instruction = translate_message(language, f"mail_{purpose}_instruction")
    footnote = translate_message(language, "mail_footnote")

    message = EmailMessage()
    message["From"] = sender
    message["To"] = request.email
    message["Subject"] = translate_message(language, f"mail_{purpose}_subject", code=code)
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
    message.set_content(f"{instruction}\n\n{code}\n\n{footnote}\n")
    html = template_environment.get_template("code_mail.html").render(
        language=language, instruction=instruction, code=code, footnote=footnote
    )
    message.add_alternative(html, subtype="html")
    return message
