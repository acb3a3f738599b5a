"""Account deletion without the app, confirmed by an emailed code."""

import secrets
import unicodedata
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from pafta.auth.code_mail import CodePurpose
from pafta.auth.codes import CodeFlow, compute_code_challenge
from pafta.auth.dependencies import ClientAddressDep
from pafta.auth.schemas import CodeProof, CodeRequest
from pafta.auth.service import delete_account
from pafta.dependencies import ServicesDep, SessionDep
from pafta.errors import DATABASE_OUTAGE_ERRORS, ApiError, ErrorCode, convert_exception
from pafta.pages.rendering import PageRenderer, RendererDep

FormText = Annotated[str, Form()]

MESSAGE_KEY_BY_CODE = {
    ErrorCode.EMAIL_REJECTED: "error_email",
    ErrorCode.INVALID_CODE: "error_invalid_code",
    ErrorCode.CODE_EXPIRED: "error_code_expired",
    ErrorCode.TOO_MANY_ATTEMPTS: "error_code_expired",
    ErrorCode.RATE_LIMITED: "error_rate_limited",
}

router = APIRouter()


def normalize_code(text: str) -> str:
    """Drop spaces, and convert Arabic and Persian digits to ASCII."""
    return "".join(str(unicodedata.digit(symbol, symbol)) for symbol in "".join(text.split()))


def render_failure(
    renderer: PageRenderer, template_name: str, exception: Exception, **values: object
) -> HTMLResponse:
    error = convert_exception(exception)
    error_key = MESSAGE_KEY_BY_CODE.get(error.body.code, "error_unavailable")
    return renderer.render_page(template_name, error.status_code, error_key=error_key, **values)


@router.get("/delete-account")
def show_email_form(renderer: RendererDep) -> HTMLResponse:
    return renderer.render_page("deletion_email.html", email="")


@router.post("/delete-account")
async def send_deletion_code(
    renderer: RendererDep,
    services: ServicesDep,
    client_address: ClientAddressDep,
    email: FormText = "",
) -> HTMLResponse:
    code_verifier = secrets.token_urlsafe(32)
    challenge = compute_code_challenge(code_verifier)
    try:
        request = CodeRequest(email=email, code_challenge=challenge, language=renderer.language)
        await CodeFlow(services, client_address, CodePurpose.DELETION).send_code(request)
    except ValidationError:
        return renderer.render_page(
            "deletion_email.html", 422, error_key="error_email", email=email
        )
    except (ApiError, *DATABASE_OUTAGE_ERRORS) as error:
        return render_failure(renderer, "deletion_email.html", error, email=email)
    return renderer.render_page(
        "deletion_code.html", email=request.email, code_verifier=code_verifier
    )


@router.post("/delete-account/confirm")
def confirm_deletion(
    renderer: RendererDep,
    services: ServicesDep,
    session: SessionDep,
    client_address: ClientAddressDep,
    email: FormText,
    code_verifier: FormText,
    code: FormText = "",
) -> HTMLResponse:
    form_values = {"email": email, "code_verifier": code_verifier}
    try:
        proof = CodeProof(code=normalize_code(code), **form_values)
        CodeFlow(services, client_address, CodePurpose.DELETION).redeem_code(session, proof)
        delete_account(session, services.settings, proof.email)
        session.commit()
    except ValidationError:
        return renderer.render_page(
            "deletion_code.html", 422, error_key="error_invalid_code", **form_values
        )
    except (ApiError, *DATABASE_OUTAGE_ERRORS) as error:
        return render_failure(renderer, "deletion_code.html", error, **form_values)
    return renderer.render_page("deletion_done.html")
