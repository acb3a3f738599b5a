"""What the operator commands share: connections, and failures reported in one line."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlmodel import Session

from pafta.database import create_database_engine, open_session
from pafta.plan_package.reader import PackageError
from pafta.plans.publishing import PublishError
from pafta.settings import StorageSettings
from pafta.websocket.event_bus import EventBus, RedisEventBus


@dataclass(frozen=True)
class OperatorContext:
    settings: StorageSettings
    session: Session
    event_bus: EventBus


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def open_operator_context() -> Iterator[OperatorContext]:
    try:
        settings = StorageSettings()  # type: ignore[call-arg]
        engine = create_database_engine(settings.database_url)
    except (ValidationError, ArgumentError):
        exit_with_error("Set DATABASE_URL to a PostgreSQL address, such as postgresql:///pafta_dev")
    try:
        with open_session(engine) as session:
            yield OperatorContext(settings, session, RedisEventBus(settings))
    except DBAPIError as error:
        exit_with_error(f"The database at DATABASE_URL failed: {error.orig}")
    except ValidationError as error:
        exit_with_error("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except (PackageError, PublishError, OSError) as error:
        exit_with_error(str(error))
    finally:
        engine.dispose()
