from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from pafta.clock import get_current_time


class Account(SQLModel, table=True):
    """Every table with an account's data references this row, so deleting it deletes them all."""

    __tablename__ = "accounts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    created_at: datetime = Field(default_factory=get_current_time)


class Login(SQLModel, table=True):
    """One signed-in device. A bearer token is valid only while its login row exists."""

    __tablename__ = "logins"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class EmailCode(SQLModel, table=True):
    """A one-time code, bound to the PKCE challenge of the request that asked for it."""

    __tablename__ = "email_codes"

    email_hash: str = Field(primary_key=True)
    code_challenge: str = Field(primary_key=True)
    code_hash: str
    failure_count: int = 0
    expires_at: datetime
