from fastapi import APIRouter

from tallyjar.auth.dependencies import CurrentUserId
from tallyjar.billing import service
from tallyjar.billing.schemas import Entitlement, PurchaseProof
from tallyjar.context import Context
from tallyjar.errors import ErrorCode, describe_errors

router = APIRouter(tags=["billing"])


@router.post(
    "/billing/purchases",
    responses=describe_errors(
        ErrorCode.INVALID_PURCHASE,
        ErrorCode.UNAUTHORIZED,
        ErrorCode.PURCHASE_OWNED_BY_ANOTHER_USER,
        ErrorCode.RATE_LIMITED,
        ErrorCode.STORE_UNAVAILABLE,
    ),
)
async def submit_purchase(
    body: PurchaseProof, user_id: CurrentUserId, context: Context
) -> Entitlement:
    """Links a purchase to the user. An expired or refunded one is accepted and grants nothing."""
    return await service.link_purchase(context, user_id, body)
