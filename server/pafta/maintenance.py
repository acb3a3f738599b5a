from sqlmodel import Session, col, delete

from pafta.auth.models import EmailCode, Login
from pafta.clock import get_current_time
from pafta.rate_limits.models import RateLimitCounter


def delete_expired_rows(session: Session) -> None:
    now = get_current_time()
    for model in (EmailCode, RateLimitCounter, Login):
        session.exec(delete(model).where(col(model.expires_at) < now))
