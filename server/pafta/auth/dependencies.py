from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pafta.auth.models import Account, Login
from pafta.auth.service import create_deleted_account_error, verify_token
from pafta.dependencies import ServicesDep, SessionDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_login(bearer: BearerDep, session: SessionDep, services: ServicesDep) -> Login:
    return verify_token(session, services.settings, bearer.credentials if bearer else "")


LoginDep = Annotated[Login, Depends(require_login)]


def lock_account(login: LoginDep, session: SessionDep) -> Account:
    """Serialize the writes of one account, and order them against its deletion."""
    account = session.get(Account, login.account_id, with_for_update=True)
    if account is None:
        raise create_deleted_account_error()
    return account


LockedAccountDep = Annotated[Account, Depends(lock_account)]


async def get_client_address(request: Request) -> str:
    """Return the subject of per-client rate limits. One IPv6 subscriber has a whole /64."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientAddressDep = Annotated[str, Depends(get_client_address)]
