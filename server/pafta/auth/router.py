from typing import Annotated

from fastapi import APIRouter, Form, Response
from sqlmodel import col, delete

from pafta.auth import service
from pafta.auth.code_mail import CodePurpose
from pafta.auth.codes import CODE_LIFETIME, CodeFlow
from pafta.auth.dependencies import ClientAddressDep, LockedAccountDep, LoginDep
from pafta.auth.models import Account, Login
from pafta.auth.schemas import AccountPublic, CodeRequest, CodeResponse, TokenRequest, TokenResponse
from pafta.dependencies import ServicesDep, SessionDep
from pafta.errors import TOKEN_PATH

router = APIRouter(tags=["auth"])


@router.post("/auth/code")
async def request_code(
    body: CodeRequest, services: ServicesDep, client_address: ClientAddressDep
) -> CodeResponse:
    """Mail a six-digit code. The reply is the same for known and unknown addresses."""
    await CodeFlow(services, client_address, CodePurpose.SIGN_IN).send_code(body)
    return CodeResponse(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post(TOKEN_PATH)
def verify_code(
    form: Annotated[TokenRequest, Form()],
    response: Response,
    session: SessionDep,
    services: ServicesDep,
    client_address: ClientAddressDep,
) -> TokenResponse:
    """Exchange the code for a bearer token. An error body also has OAuth's `error` member."""
    CodeFlow(services, client_address, CodePurpose.SIGN_IN).redeem_code(session, form)
    login = service.create_login(session, form.email)
    session.commit()
    response.headers["Cache-Control"] = "no-store"
    return TokenResponse(
        access_token=service.encode_token(services.settings, login),
        token_type="bearer",
        expires_in=int(service.TOKEN_LIFETIME.total_seconds()),
        account_id=login.account_id,
        email=form.email,
    )


@router.post("/auth/sign-out", status_code=204)
def revoke_token(login: LoginDep, session: SessionDep) -> None:
    """Revoke this device's bearer token and remove its push token."""
    session.exec(delete(Login).where(col(Login.id) == login.id))
    session.commit()


@router.get("/account")
def get_account(login: LoginDep, session: SessionDep) -> AccountPublic:
    return AccountPublic.model_validate(session.get_one(Account, login.account_id))


@router.delete("/account", status_code=204)
def delete_account(account: LockedAccountDep, session: SessionDep, services: ServicesDep) -> None:
    """Delete the account with its requests, follows, wallet, push tokens and bearer tokens."""
    service.delete_account(session, services.settings, account.email)
    session.commit()
