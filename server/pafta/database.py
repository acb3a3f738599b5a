from sqlalchemy import Engine, make_url
from sqlalchemy.dialects import postgresql, sqlite
from sqlmodel import Session, SQLModel, create_engine

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 2
TCP_TIMEOUT_MS = 5000


def create_database_engine(database_url: str, statement_timeout_ms: int = 0) -> Engine:
    """Return a PostgreSQL engine that fails fast in an outage and reconnects after it.

    A statement_timeout_ms of 0 sets no limit.
    """
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Exceptions are logged, and parameters hold phone numbers and addresses.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MS,
            "options": f"-c statement_timeout={statement_timeout_ms}",
        },
    )


def open_session(engine: Engine) -> Session:
    """Return a session. The route, task or command that opens it commits; services never do."""
    return Session(engine, expire_on_commit=False)


def build_upsert(session: Session, model: type[SQLModel]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT that supports ON CONFLICT in the dialect of the session's engine."""
    is_sqlite = session.get_bind().dialect.name == "sqlite"
    return sqlite.insert(model) if is_sqlite else postgresql.insert(model)
