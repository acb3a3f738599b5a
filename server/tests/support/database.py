from datetime import timedelta

from sqlmodel import func, select, update

from pafta.clock import get_current_time
from pafta.tables import metadata


def count_rows(session):
    """Return the row count of each table that has rows."""
    counts = {
        name: session.exec(select(func.count()).select_from(table)).one()
        for name, table in metadata.tables.items()
    }
    return {name: count for name, count in counts.items() if count}


def move_to_past(session, column, age=timedelta(seconds=1)):
    session.exec(update(column.class_).values({column: get_current_time() - age}))
    session.commit()
