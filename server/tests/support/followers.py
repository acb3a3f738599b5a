from pafta.auth.service import create_login
from pafta.follows.schemas import FollowUpdate
from pafta.follows.service import save_follows
from pafta.push.models import PushDevice
from tests.support.plans import CHANGED_ID


def insert_followers(session, count):
    """Add devices whose account follows the changed parcel since version 1. Return their tokens."""
    tokens = [f"ExponentPushToken[{index}]" for index in range(count)]
    for token in tokens:
        login = create_login(session, "follower@example.com")
        session.flush()
        session.add(PushDevice(login_id=login.id, token=token, language="en"))
    follow = FollowUpdate(old_parcel_id=CHANGED_ID, plan_version_seen="1")
    save_follows(session, login.account_id, [follow])
    session.commit()
    return tokens
