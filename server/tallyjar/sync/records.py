"""The record types. The app's types and validators are generated from these schemas."""

from typing import Annotated

from pydantic import Field

from tallyjar.schemas import RequestModel, Timestamp
from tallyjar.sync.fields import (
    AccountKind,
    Amount,
    CategoryType,
    CurrencyCode,
    DebtDirection,
    EntrySource,
    EntryType,
    Int32,
    LabelKind,
    LocalDate,
    LocalDateTime,
    Name,
    Note,
    PaletteColor,
    PlanMode,
    RecordId,
    RepeatInterval,
    SignedAmount,
    TabOrder,
)

# Increment with any change to a record type: an older app would drop the fields it does not know.
RECORD_FORMAT_VERSION = 1

CustomName = Annotated[Name | None, Field(description="Null selects the translated built-in name.")]


class Record(RequestModel):
    id: RecordId
    updated_at: Timestamp
    deleted: bool


class Plan(Record):
    name: Name
    mode: PlanMode
    base_amount: Amount | None
    target: Amount | None
    start_date: LocalDate
    period_count: Annotated[int, Field(ge=0, le=3650)]
    icon: Name
    color: PaletteColor
    deadline: LocalDate | None
    archived_at: LocalDateTime | None
    created_at: Timestamp


class PlanSlot(Record):
    plan_id: RecordId
    index: Annotated[int, Field(ge=0, le=2**31 - 1)]
    due_date: LocalDate
    amount: Amount
    done: bool
    done_at: LocalDateTime | None
    note: Note | None


class Ledger(Record):
    name: CustomName
    icon: Name
    color: PaletteColor
    built_in: bool
    sort_index: Int32


class Category(Record):
    type: CategoryType
    name: CustomName
    icon: Name
    color: PaletteColor
    parent_id: RecordId | None
    budget_monthly: Amount | None
    built_in: bool
    sort_index: Int32


class Label(Record):
    kind: LabelKind
    name: Name


class Account(Record):
    name: Name
    kind: AccountKind
    opening_balance: SignedAmount
    opened_on: LocalDate
    include_in_net: bool
    sort_index: Int32


class BalanceAdjustment(Record):
    account_id: RecordId
    amount: SignedAmount
    occurred_at: LocalDateTime


class Entry(Record):
    ledger_id: RecordId
    type: EntryType
    amount: Amount
    category_id: RecordId | None
    account_id: RecordId | None
    to_account_id: RecordId | None
    occurred_at: LocalDateTime
    label_ids: Annotated[list[RecordId], Field(max_length=3)]
    note: Note
    source: EntrySource
    import_hash: RecordId | None
    import_batch_id: RecordId | None
    affects_balance: bool


class Debt(Record):
    direction: DebtDirection
    counterparty: Name
    principal: Amount
    instalments: Annotated[int, Field(ge=1, le=600)] | None
    instalment_amount: Amount | None
    due_date: LocalDate | None
    account_id: RecordId | None
    opened_on: LocalDate
    note: Note
    settled_at: LocalDateTime | None


class DebtPayment(Record):
    debt_id: RecordId
    amount: Amount
    account_id: RecordId | None
    occurred_at: LocalDateTime


class AutoRule(Record):
    type: CategoryType
    amount: Amount
    category_id: RecordId
    account_id: RecordId | None
    ledger_id: RecordId
    repeat: RepeatInterval
    active: bool
    note: Note
    anchor_date: LocalDate
    effective_from: LocalDate


class Settings(Record):
    currency: CurrencyCode
    tab_order: TabOrder
