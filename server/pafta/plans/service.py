import re
from dataclasses import dataclass

from sqlmodel import Session, col, select

from pafta.i18n import Language
from pafta.plans.models import Plan
from pafta.schemas import OLD_PARCEL_ID_PATTERN


@dataclass(frozen=True)
class ParcelNumber:
    neighbourhood_id: str
    block: int
    parcel: int


def parse_old_parcel_id(old_parcel_id: str) -> ParcelNumber | None:
    match = re.fullmatch(OLD_PARCEL_ID_PATTERN, old_parcel_id)
    return ParcelNumber(match[1], int(match[2]), int(match[3])) if match else None


def find_latest_plan(session: Session) -> Plan | None:
    return session.exec(select(Plan).order_by(col(Plan.id).desc()).limit(1)).first()


def get_neighbourhood_name(plan: Plan, neighbourhood_id: str, language: Language) -> str:
    names = plan.neighbourhood_names[neighbourhood_id]
    return names.get(language, names[Language.TR])
