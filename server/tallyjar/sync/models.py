"""One table per record type. Each column has the name of its field in `records.py`.

References between records are not foreign keys: a record can arrive before the one it names.
"""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from sqlalchemy import ARRAY, BigInteger, DateTime, Index, Numeric, Text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from tallyjar.auth.models import UserReference
from tallyjar.database import Base

Int64 = Annotated[int, mapped_column(BigInteger)]
Amount = Annotated[Decimal, mapped_column(Numeric(11, 2))]
SignedAmount = Annotated[Decimal, mapped_column(Numeric(17, 2))]
LocalDateTime = Annotated[datetime, mapped_column(DateTime(timezone=False))]


class RecordRow(Base):
    __abstract__ = True

    user_id: Mapped[UserReference] = mapped_column(primary_key=True, sort_order=-1)
    # Ids are ASCII, and bytewise comparison is faster than a locale's.
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True, sort_order=-1)
    revision: Mapped[Int64] = mapped_column(sort_order=-1)
    updated_at: Mapped[Int64] = mapped_column(sort_order=-1)
    deleted: Mapped[bool] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "revision"),)


class PlanRow(RecordRow):
    __tablename__ = "plans"

    name: Mapped[str]
    mode: Mapped[str]
    base_amount: Mapped[Amount | None]
    target: Mapped[Amount | None]
    start_date: Mapped[date]
    period_count: Mapped[int]
    icon: Mapped[str]
    color: Mapped[str]
    deadline: Mapped[date | None]
    archived_at: Mapped[LocalDateTime | None]
    created_at: Mapped[Int64]


class PlanSlotRow(RecordRow):
    __tablename__ = "plan_slots"

    plan_id: Mapped[str]
    index: Mapped[int]
    due_date: Mapped[date]
    amount: Mapped[Amount]
    done: Mapped[bool]
    done_at: Mapped[LocalDateTime | None]
    note: Mapped[str | None]


class LedgerRow(RecordRow):
    __tablename__ = "ledgers"

    name: Mapped[str | None]
    icon: Mapped[str]
    color: Mapped[str]
    built_in: Mapped[bool]
    sort_index: Mapped[int]


class CategoryRow(RecordRow):
    __tablename__ = "categories"

    type: Mapped[str]
    name: Mapped[str | None]
    icon: Mapped[str]
    color: Mapped[str]
    parent_id: Mapped[str | None]
    budget_monthly: Mapped[Amount | None]
    built_in: Mapped[bool]
    sort_index: Mapped[int]


class LabelRow(RecordRow):
    __tablename__ = "labels"

    kind: Mapped[str]
    name: Mapped[str]


class AccountRow(RecordRow):
    __tablename__ = "accounts"

    name: Mapped[str]
    kind: Mapped[str]
    opening_balance: Mapped[SignedAmount]
    opened_on: Mapped[date]
    include_in_net: Mapped[bool]
    sort_index: Mapped[int]


class BalanceAdjustmentRow(RecordRow):
    __tablename__ = "balance_adjustments"

    account_id: Mapped[str]
    amount: Mapped[SignedAmount]
    occurred_at: Mapped[LocalDateTime]


class EntryRow(RecordRow):
    __tablename__ = "entries"

    ledger_id: Mapped[str]
    type: Mapped[str]
    amount: Mapped[Amount]
    category_id: Mapped[str | None]
    account_id: Mapped[str | None]
    to_account_id: Mapped[str | None]
    occurred_at: Mapped[LocalDateTime]
    label_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    note: Mapped[str]
    source: Mapped[str]
    import_hash: Mapped[str | None]
    import_batch_id: Mapped[str | None]
    affects_balance: Mapped[bool]


class DebtRow(RecordRow):
    __tablename__ = "debts"

    direction: Mapped[str]
    counterparty: Mapped[str]
    principal: Mapped[Amount]
    instalments: Mapped[int | None]
    instalment_amount: Mapped[Amount | None]
    due_date: Mapped[date | None]
    account_id: Mapped[str | None]
    opened_on: Mapped[date]
    note: Mapped[str]
    settled_at: Mapped[LocalDateTime | None]


class DebtPaymentRow(RecordRow):
    __tablename__ = "debt_payments"

    debt_id: Mapped[str]
    amount: Mapped[Amount]
    account_id: Mapped[str | None]
    occurred_at: Mapped[LocalDateTime]


class AutoRuleRow(RecordRow):
    __tablename__ = "auto_rules"

    type: Mapped[str]
    amount: Mapped[Amount]
    category_id: Mapped[str]
    account_id: Mapped[str | None]
    ledger_id: Mapped[str]
    repeat: Mapped[str]
    active: Mapped[bool]
    note: Mapped[str]
    anchor_date: Mapped[date]
    effective_from: Mapped[date]


class SettingsRow(RecordRow):
    __tablename__ = "settings"

    currency: Mapped[str]
    tab_order: Mapped[str]
