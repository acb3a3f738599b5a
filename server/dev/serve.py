"""The development server: python -m dev.serve --plan PACKAGE."""

from contextlib import ExitStack
from dataclasses import replace
from functools import partial
from pathlib import Path
from typing import Annotated

import psycopg
import redis
import typer
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.databases import drop_database, get_database_url, get_redis_url, prepare_database
from dev.fake_receipts import verify_fake_receipt
from dev.mailbox import Mailbox, run_smtp_sink
from dev.network import serve_in_thread
from dev.processes import listen_for_stop_signals, run_worker
from dev.push_service import PushService
from dev.routes import DevTools, add_dev_tools
from dev.seed import seed_database
from dev.settings import create_dev_settings
from pafta.app import create_app, create_services
from pafta.database import create_database_engine, open_session
from pafta.operator_support import exit_with_error
from pafta.plan_package.reader import PackageError
from pafta.push.task_queue import request_dispatch
from pafta.settings import ApiSettings, StorageSettings
from pafta.websocket.event_bus import REDIS_TIMEOUT_SECONDS

SWEEP_INTERVAL_SECONDS = 5


def prepare_storage(settings: StorageSettings, package_path: Path, *, reset: bool) -> None:
    try:
        with redis.Redis.from_url(
            settings.redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        ) as client:
            client.ping()
    except redis.RedisError as error:
        exit_with_error(f"Cannot reach Redis. Start it, or set REDIS_URL. {error}")
    try:
        if reset:
            drop_database(settings.database_url)
        prepare_database(settings.database_url)
    except psycopg.Error as error:
        exit_with_error(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}. Start it with a role "
            f"that may create databases, or set DATABASE_URL. {error}"
        )
    engine = create_database_engine(settings.database_url)
    try:
        with open_session(engine) as session, session.begin():
            seed_database(session, package_path, settings.plan_directory)
    except PackageError as error:
        exit_with_error(str(error))
    engine.dispose()


def create_dev_app(settings: ApiSettings, mailbox: Mailbox, push_service: PushService) -> FastAPI:
    app = create_app(replace(create_services(settings), verify_receipt=verify_fake_receipt))
    tools = DevTools(
        mailbox=mailbox,
        list_push_messages=lambda session: push_service.messages,
        request_dispatch=partial(request_dispatch, settings),
    )
    add_dev_tools(app, tools)
    return app


def run_servers(
    plan: Annotated[Path, typer.Option(exists=True, dir_okay=False, help="Package to publish.")],
    host: str = "0.0.0.0",
    port: int = 8000,
    smtp_port: Annotated[int, typer.Option(help="0 selects a free port.")] = 0,
    push_port: Annotated[int, typer.Option(help="0 selects a free port.")] = 0,
    database: Annotated[str | None, typer.Option(help="Replaces DATABASE_URL's name.")] = None,
    redis_index: Annotated[int | None, typer.Option(help="Replaces REDIS_URL's index.")] = None,
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Run the API, the worker, an SMTP sink and a push endpoint until SIGINT or SIGTERM."""
    storage = StorageSettings(
        database_url=get_database_url(database), redis_url=get_redis_url(redis_index)
    )
    prepare_storage(storage, plan, reset=reset)

    stop_event = listen_for_stop_signals()
    mailbox, push_service = Mailbox(prints_mail=True), PushService(prints_messages=True)
    with ExitStack() as stack:
        try:
            smtp_port = stack.enter_context(run_smtp_sink(mailbox, smtp_port))
            push_url = stack.enter_context(
                serve_in_thread(push_service.create_app(), port=push_port)
            )
            settings = create_dev_settings(**storage.model_dump(), smtp_port=smtp_port)
            app = create_dev_app(settings, mailbox, push_service)
            api_url = stack.enter_context(serve_in_thread(app, host, port))
        except OSError as error:
            exit_with_error(f"Cannot listen: {error.strerror}")
        worker = stack.enter_context(run_worker(storage, push_url, SWEEP_INTERVAL_SECONDS))
        print(f"API listening on {api_url}. Sign-in codes and push alerts appear here.", flush=True)
        while not stop_event.wait(timeout=1):
            if worker.poll() is not None:
                exit_with_error(f"The Celery worker exited with status {worker.returncode}")


if __name__ == "__main__":
    typer.run(run_servers)
