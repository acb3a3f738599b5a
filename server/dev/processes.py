import os
import signal
import subprocess
import sys
import tempfile
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from pafta.settings import SERVER_DIRECTORY, StorageSettings

SHUTDOWN_TIMEOUT_SECONDS = 5


def listen_for_stop_signals() -> threading.Event:
    """Return an event that SIGINT and SIGTERM set."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    return stop_event


@contextmanager
def run_module(
    arguments: list[str], environment: dict[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with arguments for the duration of the context."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env=os.environ | environment
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_worker(
    settings: StorageSettings, push_api_url: str, sweep_interval_seconds: float | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run the Celery worker, with its periodic sweep if sweep_interval_seconds is given."""
    arguments = ["celery", "--quiet", "--app=pafta.worker", "worker", "--pool=solo"]
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUSH_API_URL": push_api_url,
    }
    with tempfile.TemporaryDirectory() as schedule_directory:
        if sweep_interval_seconds:
            arguments += ["--beat", f"--schedule={Path(schedule_directory) / 'schedule'}"]
            environment["PUSH_SWEEP_INTERVAL_SECONDS"] = str(sweep_interval_seconds)
        with run_module(arguments, environment) as process:
            yield process
