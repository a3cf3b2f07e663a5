from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from tallyjar.schemas import RequestModel, ResponseModel, Timestamp

Store = TypeAliasType("Store", Literal["appStore", "playStore"])
ProductId = TypeAliasType(
    "ProductId", Literal["app.tallyjar.premium.yearly", "app.tallyjar.premium.lifetime"]
)

YEARLY_PRODUCT_ID: ProductId = "app.tallyjar.premium.yearly"
LIFETIME_PRODUCT_ID: ProductId = "app.tallyjar.premium.lifetime"


class PurchaseProof(RequestModel):
    store: Store
    product_id: ProductId
    proof: Annotated[str, Field(min_length=1, max_length=16_384, pattern=r"^[!-~]+$")] = Field(
        description="The App Store's signed transaction (JWS), or the Play Store's purchase token."
    )


class Entitlement(ResponseModel):
    """Premium is active if `lifetime` is true or `premiumUntil` is in the future."""

    premium_until: Timestamp | None
    lifetime: bool
