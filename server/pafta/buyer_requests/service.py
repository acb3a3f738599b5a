from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, func, select

from pafta.buyer_requests.models import BuyerRequest, RequestState
from pafta.buyer_requests.schemas import BuyerRequestCreate
from pafta.errors import ApiError, ErrorCode, FieldError
from pafta.listings.models import Listing

MAX_OPEN_REQUEST_COUNT = 50
MAX_LISTED_REQUEST_COUNT = 200


def check_open_request_count(session: Session, account_id: UUID) -> None:
    open_count = session.exec(
        select(func.count()).where(
            BuyerRequest.account_id == account_id, BuyerRequest.state != RequestState.CLOSED
        )
    ).one()
    if open_count >= MAX_OPEN_REQUEST_COUNT:
        message = f"An account may have at most {MAX_OPEN_REQUEST_COUNT} open requests"
        raise ApiError(ErrorCode.LIMIT_REACHED, message)


def save_request(session: Session, account_id: UUID, body: BuyerRequestCreate) -> BuyerRequest:
    """Create the request, or update it on a retry, which may carry the user's corrections.

    The account must be locked.
    """
    if body.listing_id and session.get(Listing, body.listing_id) is None:
        field_error = FieldError(field="listingId", message="The listing does not exist")
        raise ApiError(ErrorCode.INVALID_REQUEST, "The request is not valid", fields=[field_error])

    fields = body.model_dump(by_alias=False)
    request = session.exec(
        select(BuyerRequest).where(
            BuyerRequest.account_id == account_id, BuyerRequest.id == body.id
        )
    ).one_or_none()
    if request is not None:
        return request.sqlmodel_update(fields)

    check_open_request_count(session, account_id)
    request = BuyerRequest(account_id=account_id, **fields)
    session.add(request)
    return request


def list_account_requests(session: Session, account_id: UUID) -> Sequence[BuyerRequest]:
    return session.exec(
        select(BuyerRequest)
        .where(BuyerRequest.account_id == account_id)
        .order_by(col(BuyerRequest.number).desc())
        .limit(MAX_LISTED_REQUEST_COUNT)
    ).all()
