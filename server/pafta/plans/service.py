from sqlmodel import Session, col, select

from pafta.plans.models import Plan


def find_latest_plan(session: Session) -> Plan | None:
    return session.exec(select(Plan).order_by(col(Plan.id).desc()).limit(1)).first()
