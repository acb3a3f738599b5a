"""Creates and migrates the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from pafta.database import CONNECT_TIMEOUT_SECONDS
from pafta.settings import SERVER_DIRECTORY

DEFAULT_DATABASE_URL = "postgresql+psycopg:///pafta_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or the local default, with database_name as its database if given."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def get_redis_url(index: int | None = None) -> str:
    """Return REDIS_URL or the local default, with index as its database if given."""
    url = os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL
    if index is None:
        return url
    return make_url(url).set(database=str(index)).render_as_string(hide_password=False)


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run a statement, in which {} is the database's name, from the maintenance database."""
    url = make_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        server_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    with suppress(psycopg.errors.DuplicateDatabase):
        execute_on_server(database_url, sql.SQL("CREATE DATABASE {}"))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it afterwards."""
    database_url = get_database_url(f"pafta_temporary_{secrets.token_hex(4)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
