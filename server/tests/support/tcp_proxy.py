import socket
import threading
from contextlib import suppress

from sqlalchemy import make_url

from dev.network import LOOPBACK_HOST


def copy_stream(source, target):
    with suppress(OSError):
        while data := source.recv(65536):
            target.sendall(data)
        target.shutdown(socket.SHUT_WR)


class TcpProxy:
    """Forwards a loopback port to a service, so that a test can cut only its own connections.

    target is a (host, port) pair or the path of a Unix socket.
    """

    def __init__(self, target):
        self._target = target
        self._state = "up"
        self._connections = []
        self._listener = socket.create_server((LOOPBACK_HOST, 0))
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def rewrite_url(self, url):
        proxy_url = make_url(url).set(host=LOOPBACK_HOST, port=self.port, query={})
        return proxy_url.render_as_string(hide_password=False)

    def set_state(self, state):
        """Drop all connections. New ones are forwarded (up), closed (down) or ignored (silent)."""
        self._state = state
        while self._connections:
            with self._connections.pop() as connection, suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def close(self):
        self.set_state("down")
        with self._listener, suppress(OSError):
            self._listener.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                self._connections.append(client)
                if self._state == "up":
                    self._forward_connection(client)
                elif self._state == "down":
                    client.close()

    def _forward_connection(self, client):
        upstream = socket.socket(
            socket.AF_UNIX if isinstance(self._target, str) else socket.AF_INET
        )
        upstream.connect(self._target)
        self._connections.append(upstream)
        for ends in ((client, upstream), (upstream, client)):
            threading.Thread(target=copy_stream, args=ends, daemon=True).start()
