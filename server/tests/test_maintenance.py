import pytest

from pafta.auth.models import EmailCode, Login
from pafta.maintenance import delete_expired_rows
from pafta.rate_limits.models import RateLimitCounter
from tests.support.database import count_rows, move_to_past


@pytest.mark.parametrize("model", [EmailCode, RateLimitCounter, Login])
def test_only_expired_rows_are_deleted(api, user, session, model):
    api.request_code()
    expected_counts = count_rows(session)
    del expected_counts[model.__tablename__]
    move_to_past(session, model.expires_at)

    delete_expired_rows(session)

    assert count_rows(session) == expected_counts
