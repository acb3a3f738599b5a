import socket
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager

import uvicorn
from starlette.types import ASGIApp

LOOPBACK_HOST = "127.0.0.1"
STARTUP_POLL_SECONDS = 0.01


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


@contextmanager
def serve_in_thread(app: ASGIApp, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[str]:
    """Serve app, and yield its loopback address once it answers. Port 0 selects a free one."""
    with socket.create_server((host, port)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        address = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        config = uvicorn.Config(
            app, log_level="warning", timeout_graceful_shutdown=1, timeout_keep_alive=600
        )
        server = uvicorn.Server(config)
        thread = threading.Thread(target=server.run, args=([listener.dup()],))
        thread.start()
        try:
            while not server.started:
                if not thread.is_alive():
                    raise RuntimeError(f"The server at {address} failed to start")
                time.sleep(STARTUP_POLL_SECONDS)
            yield address
        finally:
            server.should_exit = True
            thread.join()
