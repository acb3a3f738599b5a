from collections.abc import Sequence

from sqlmodel import Session, col, select

from pafta.follows.models import Follow
from pafta.i18n import translate_message
from pafta.plan_package.identifiers import NO_BLOCK
from pafta.plans.models import Plan
from pafta.plans.service import get_neighbourhood_name, parse_old_parcel_id
from pafta.push.client import PushData, PushMessage
from pafta.push.models import Alert, PushDevice


def compose_message(
    alert: Alert, old_parcel_id: str, device: PushDevice, plan: Plan
) -> PushMessage:
    number = parse_old_parcel_id(old_parcel_id)
    assert number is not None, "Follows are validated when they are saved"
    language = device.language
    neighbourhood_name = get_neighbourhood_name(plan, number.neighbourhood_id, language)
    digits = number.parcel if number.block == NO_BLOCK else f"{number.block}/{number.parcel}"
    change = "removed" if alert.has_left_plan else "changed"
    return PushMessage(
        to=device.token,
        title=translate_message(language, f"push_{change}_title"),
        body=translate_message(
            language,
            f"push_{change}_body",
            parcel=f"{neighbourhood_name} {digits}",
            version=plan.version,
        ),
        data=PushData(old_parcel_id=old_parcel_id, plan_version=plan.version),
        tag=f"alert-{alert.id}",
    )


def compose_messages(session: Session, alerts: Sequence[Alert]) -> list[PushMessage]:
    """Return each alert's message, for the device's current token and language."""
    rows = session.exec(
        select(Alert, Follow.old_parcel_id, PushDevice, Plan)
        .join(Follow, col(Follow.id) == Alert.follow_id)
        .join(PushDevice, col(PushDevice.id) == Alert.device_id)
        .join(Plan, col(Plan.id) == Alert.plan_id)
        .where(col(Alert.id).in_([alert.id for alert in alerts]))
    )
    messages = {row[0].id: compose_message(*row) for row in rows}
    return [messages[alert.id] for alert in alerts]
