"""Accounts and their bearer tokens."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import Session, col, delete, select

from pafta.auth.codes import delete_address_rows
from pafta.auth.models import Account, Login
from pafta.clock import get_current_time
from pafta.database import build_upsert
from pafta.errors import ApiError, ErrorCode
from pafta.settings import ApiSettings

# The plan is amended about once a year, and a device receives alerts only while it is signed in.
TOKEN_LIFETIME = timedelta(days=730)
TOKEN_ALGORITHM = "HS256"


def create_login(session: Session, email: str) -> Login:
    """Sign a device in to the account with this email, which is created if absent."""
    session.exec(
        build_upsert(session, Account)
        .values(Account(email=email).model_dump())
        .on_conflict_do_nothing(index_elements=["email"])
    )
    account_id = session.exec(select(Account.id).where(Account.email == email)).one()
    login = Login(account_id=account_id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(login)
    return login


def load_signing_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: ApiSettings, login: Login) -> str:
    claims = {"sub": str(login.account_id), "jti": str(login.id), "exp": login.expires_at}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def create_deleted_account_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_DELETED, "The bearer token's account was deleted")


def verify_token(session: Session, settings: ApiSettings, token: str) -> Login:
    """Return the token's login, or raise ApiError with status 401."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "jti", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        message = "The bearer token is missing, malformed or expired"
        raise ApiError(ErrorCode.UNAUTHORIZED, message) from error
    if login := session.get(Login, UUID(claims["jti"])):
        return login
    if session.get(Account, UUID(claims["sub"])) is None:
        raise create_deleted_account_error()
    raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is revoked")


def delete_account(session: Session, settings: ApiSettings, email: str) -> None:
    session.exec(delete(Account).where(col(Account.email) == email))
    delete_address_rows(session, settings, email)
