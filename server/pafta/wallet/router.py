from fastapi import APIRouter

from pafta.auth.dependencies import LockedAccountDep, LoginDep
from pafta.dependencies import ServicesDep, SessionDep
from pafta.wallet import service
from pafta.wallet.schemas import WalletPublic, WalletSyncRequest, WalletSyncResponse

router = APIRouter(tags=["wallet"])


@router.get("/wallet")
def get_wallet(login: LoginDep, session: SessionDep) -> WalletPublic:
    return service.describe_wallet(session, service.load_wallet(session, login.account_id))


@router.put("/wallet")
def sync_wallet(
    body: WalletSyncRequest, account: LockedAccountDep, session: SessionDep, services: ServicesDep
) -> WalletSyncResponse:
    """Apply queued entries in order, each at most once, up to the first unverified purchase."""
    result = service.apply_entries(session, account.id, body.entries, services.verify_receipt)
    session.commit()
    return result
