import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, replace
from functools import partialmethod

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.mailbox import Mailbox

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def run_concurrently(function, count):
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(function, range(count)))


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "invalid_request")
    return [error["field"] for error in response.json()["fields"]]


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as raised:
        receive_message(socket)
    return raised.value.rcvd.code


@dataclass(frozen=True)
class Api:
    """One device's view of the API."""

    client: httpx.Client
    mailbox: Mailbox
    token: str | None = None

    def send_request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.client.request(method, path, headers=authorization | (headers or {}), **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    delete = partialmethod(send_request, "DELETE")

    def request_code(self, email="user@example.com", **fields):
        body = {"email": email, "codeChallenge": CODE_CHALLENGE, "language": "en", **fields}
        return self.post("/auth/code", json=body)

    def get_last_code(self):
        return self.mailbox.mails[-1].code

    def get_wrong_code(self):
        return f"{(int(self.get_last_code()) + 1) % 1_000_000:06d}"

    def verify_code(self, code, email="user@example.com", **fields):
        form = {
            "grant_type": "authorization_code",
            "client_id": "pafta",
            "redirect_uri": "pafta://",
            "code": code,
            "code_verifier": CODE_VERIFIER,
            "email": email,
        }
        return self.post("/auth/verify", data=form | fields)

    def sign_in(self, email="user@example.com"):
        self.request_code(email).raise_for_status()
        response = self.verify_code(self.get_last_code(), email).raise_for_status()
        return replace(self, token=response.json()["access_token"])

    def sync_wallet(self, *entries):
        return self.put("/wallet", json={"entries": entries}).raise_for_status().json()

    def follow_parcels(self, *old_parcel_ids, version="1"):
        follows = [{"oldParcelId": key, "planVersionSeen": version} for key in old_parcel_ids]
        return self.put("/follows", json={"follows": follows})

    def register_push_token(self, name="phone", language="en"):
        body = {"token": f"ExponentPushToken[{name}]", "language": language}
        self.put("/push-token", json=body).raise_for_status()
        return body["token"]

    def connect_socket(self):
        return connect(str(self.client.base_url.copy_with(scheme="ws", path="/ws")))

    @contextmanager
    def open_socket(self):
        """Yield a socket that is ready, and authenticated if the device is signed in."""
        with self.connect_socket() as socket:
            assert receive_message(socket) == {"type": "ready"}
            if self.token:
                socket.send(json.dumps({"type": "authenticate", "token": self.token}))
                assert receive_message(socket) == {"type": "authenticated"}
            yield socket
