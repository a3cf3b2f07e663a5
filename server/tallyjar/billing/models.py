from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tallyjar.auth.models import UserReference
from tallyjar.database import Base

# The `store` of premium that the server's operator has granted.
GRANT_STORE = "grant"


class PurchaseRow(Base):
    """The primary key binds a purchase to one user."""

    __tablename__ = "purchases"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    product_id: Mapped[str | None]
    lifetime: Mapped[bool]
    expires_at: Mapped[datetime | None]
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)
