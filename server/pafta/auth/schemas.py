from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, EmailStr, Field

from pafta.i18n import Language
from pafta.schemas import ApiModel


def lowercase_email(email: object) -> object:
    # A Turkish keyboard capitalizes "i" as "İ", which str.lower turns into two code points.
    return email.replace("İ", "i").lower() if isinstance(email, str) else email


Email = Annotated[EmailStr, BeforeValidator(lowercase_email)]


class CodeRequest(ApiModel):
    email: Email
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    """PKCE challenge, method S256."""
    language: Language
    """Language of the mail."""


class CodeResponse(ApiModel):
    expires_in_seconds: int


class CodeProof(BaseModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class TokenRequest(CodeProof):
    """An OAuth 2.0 token request. `client_id` and `redirect_uri` are accepted and ignored."""

    grant_type: Literal["authorization_code"]


class TokenResponse(BaseModel):
    access_token: str
    token_type: Literal["bearer"]
    expires_in: int
    account_id: UUID
    email: str


class AccountPublic(ApiModel):
    id: UUID
    email: str
