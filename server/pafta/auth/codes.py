"""Emailed one-time codes: the proof that a user controls an address."""

import base64
import hashlib
import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, col, delete

from pafta.auth.code_mail import CodePurpose, compose_code_mail
from pafta.auth.models import EmailCode
from pafta.auth.schemas import CodeProof, CodeRequest
from pafta.clock import get_current_time
from pafta.database import build_upsert, open_session
from pafta.dependencies import Services
from pafta.errors import ApiError, ErrorCode
from pafta.rate_limits.service import RateLimit, consume_limit, delete_counters, refund_limit
from pafta.settings import ApiSettings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def compute_keyed_hash(settings: ApiSettings, value: str) -> str:
    """Return an HMAC. A plain hash of six digits or of an address is reversible by search."""
    secret = settings.token_secret.get_secret_value()
    return hmac.new(secret.encode(), f"hash:{value}".encode(), "sha256").hexdigest()


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def delete_address_rows(session: Session, settings: ApiSettings, email: str) -> None:
    email_hash = compute_keyed_hash(settings, email)
    session.exec(delete(EmailCode).where(col(EmailCode.email_hash) == email_hash))
    delete_counters(session, email_hash)


@dataclass(frozen=True)
class CodeFlow:
    """Sends and redeems codes for one client.

    It commits its own transactions: a failed attempt must be counted although its request fails,
    and no connection is held while the mail server answers.
    """

    services: Services
    client_address: str
    purpose: CodePurpose

    async def send_code(self, request: CodeRequest) -> None:
        settings = self.services.settings
        limits = [
            RateLimit(
                "hourly_codes_per_client",
                self._hash_value(self.client_address),
                settings.hourly_codes_per_client,
                HOUR,
            ),
            RateLimit(
                "hourly_codes_per_address",
                self._hash_value(request.email),
                settings.hourly_codes_per_address,
                HOUR,
            ),
        ]
        await run_in_threadpool(self._consume_limits, limits)
        code = f"{secrets.randbelow(1_000_000):06d}"
        try:
            await self.services.send_mail(
                compose_code_mail(settings.mail_from, request, self.purpose, code)
            )
        except ApiError as error:
            if error.body.code is ErrorCode.MAIL_UNAVAILABLE:
                await run_in_threadpool(self._refund_limits, limits)
            raise
        await run_in_threadpool(self._store_code, request, code)

    def redeem_code(self, session: Session, proof: CodeProof) -> None:
        """Delete the matching code in session, for the caller to commit, or raise ApiError."""
        settings = self.services.settings
        email_hash = self._hash_value(proof.email)
        client_limit = RateLimit(
            "hourly_verifications_per_client",
            self._hash_value(self.client_address),
            settings.hourly_verifications_per_client,
            HOUR,
        )
        consume_limit(session, client_limit)
        session.commit()

        primary_key = (email_hash, compute_code_challenge(proof.code_verifier))
        stored_code = session.get(EmailCode, primary_key, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= get_current_time():
            raise ApiError(ErrorCode.CODE_EXPIRED, "No valid code matches email and code_verifier")
        if stored_code.failure_count >= MAX_FAILURES_PER_CODE:
            message = f"The code is void after {MAX_FAILURES_PER_CODE} failed attempts"
            raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, message)

        # Counted before the comparison, so that concurrent attempts cannot exceed the limit.
        failure_limit = RateLimit(
            "daily_failures_per_address", email_hash, settings.daily_failures_per_address, DAY
        )
        consume_limit(session, failure_limit)
        if not hmac.compare_digest(stored_code.code_hash, self._hash_code(proof.code)):
            stored_code.failure_count += 1
            session.commit()
            raise ApiError(ErrorCode.INVALID_CODE, "code does not match")
        refund_limit(session, failure_limit)
        session.delete(stored_code)

    def _hash_value(self, value: str) -> str:
        return compute_keyed_hash(self.services.settings, value)

    def _hash_code(self, code: str) -> str:
        return self._hash_value(f"{self.purpose}:{code}")

    def _consume_limits(self, limits: list[RateLimit]) -> None:
        with open_session(self.services.engine) as session, session.begin():
            for limit in limits:
                consume_limit(session, limit)

    def _refund_limits(self, limits: list[RateLimit]) -> None:
        with open_session(self.services.engine) as session, session.begin():
            for limit in limits:
                refund_limit(session, limit)

    def _store_code(self, request: CodeRequest, code: str) -> None:
        key = {
            "email_hash": self._hash_value(request.email),
            "code_challenge": request.code_challenge,
        }
        values = {
            "code_hash": self._hash_code(code),
            "failure_count": 0,
            "expires_at": get_current_time() + CODE_LIFETIME,
        }
        with open_session(self.services.engine) as session, session.begin():
            session.exec(
                build_upsert(session, EmailCode)
                .values(key | values)
                .on_conflict_do_update(index_elements=list(key), set_=values)
            )
