"""Bodies of the sync routes and messages of the WebSocket."""

from typing import Annotated, Literal, Self, TypeVar
from uuid import UUID

from pydantic import Field, WrapValidator, model_validator
from typing_extensions import TypeAliasType

from tallyjar.auth.schemas import Token
from tallyjar.schemas import RequestModel, ResponseModel
from tallyjar.sync.records import (
    Account,
    AutoRule,
    BalanceAdjustment,
    Category,
    Debt,
    DebtPayment,
    Entry,
    Label,
    Ledger,
    Plan,
    PlanSlot,
    Record,
    Settings,
)

MAX_PUSH_RECORD_COUNT = 1_000
MAX_PULL_RECORD_COUNT = 10_000

CollectionName = TypeAliasType(
    "CollectionName",
    Literal[
        "plans", "planSlots", "ledgers", "categories", "labels", "accounts",
        "balanceAdjustments", "entries", "debts", "debtPayments", "autoRules", "settings",
    ],
)  # fmt: skip

RecordT = TypeVar("RecordT", bound=Record)
# OpenAPI shows the record's schema, but the items stay raw JSON values here: they are validated
# one by one later, so that an invalid record does not fail the request. `SkipValidation` would
# inline the schema instead of referencing it.
UnvalidatedList = Annotated[
    list[Annotated[RecordT, WrapValidator(lambda value, _validate: value)]],
    Field(default_factory=list, max_length=MAX_PUSH_RECORD_COUNT),
]


class RecordSet(ResponseModel):
    plans: list[Plan]
    plan_slots: list[PlanSlot]
    ledgers: list[Ledger]
    categories: list[Category]
    labels: list[Label]
    accounts: list[Account]
    balance_adjustments: list[BalanceAdjustment]
    entries: list[Entry]
    debts: list[Debt]
    debt_payments: list[DebtPayment]
    auto_rules: list[AutoRule]
    settings: list[Settings]


class PartialRecordSet(RequestModel):
    plans: UnvalidatedList[Plan]
    plan_slots: UnvalidatedList[PlanSlot]
    ledgers: UnvalidatedList[Ledger]
    categories: UnvalidatedList[Category]
    labels: UnvalidatedList[Label]
    accounts: UnvalidatedList[Account]
    balance_adjustments: UnvalidatedList[BalanceAdjustment]
    entries: UnvalidatedList[Entry]
    debts: UnvalidatedList[Debt]
    debt_payments: UnvalidatedList[DebtPayment]
    auto_rules: UnvalidatedList[AutoRule]
    settings: UnvalidatedList[Settings]

    @model_validator(mode="after")
    def _limit_record_count(self) -> Self:
        record_count = sum(len(records) for _name, records in self)
        if record_count > MAX_PUSH_RECORD_COUNT:
            raise ValueError(f"{record_count} records exceed the limit of {MAX_PUSH_RECORD_COUNT}")
        return self


class PushRequest(RequestModel):
    records: PartialRecordSet = Field(
        description=f"At most {MAX_PUSH_RECORD_COUNT} records over all collections."
    )


class Rejection(ResponseModel):
    collection: CollectionName
    index: int = Field(description="Index of the record in the pushed collection.")
    id: str | None = Field(description="Null if the record has no valid id.")
    reason: str


class PushResponse(ResponseModel):
    sync_generation: UUID
    previous_revision: int = Field(
        description="The user's revision before this push. A client whose cursor equals it "
        "has every other change, and may set its cursor to `revision`."
    )
    revision: int = Field(description="The user's revision after this push.")
    rejections: list[Rejection]
    kept_records: RecordSet = Field(
        description="The stored version of each pushed record whose `updatedAt` was not later. "
        "The client applies them like pulled records."
    )


class PullPage(ResponseModel):
    sync_generation: UUID
    cursor: int = Field(description="The `since` of the next pull.")
    has_more: bool = Field(description="Can be true on a page with few or no records.")
    remaining_count: int = Field(description="Upper bound of the records after this page.")


class PullResponse(PullPage):
    records: RecordSet


class AuthenticateMessage(RequestModel):
    """First WebSocket message of a client that sent no Authorization header."""

    type: Literal["authenticate"]
    access_token: Token


class ReadyMessage(ResponseModel):
    """The connection is subscribed. Earlier changes are not announced, so the client pulls."""

    type: Literal["ready"]


class RecordsChangedMessage(ResponseModel):
    """The client pulls unless its cursor equals `revision`."""

    type: Literal["recordsChanged"]
    revision: int | None = Field(description="Null if the server may have missed a change.")


class EntitlementChangedMessage(ResponseModel):
    """The client reloads the current user."""

    type: Literal["entitlementChanged"]


class HeartbeatMessage(ResponseModel):
    """Sent on an idle connection. It needs no reply."""

    type: Literal["heartbeat"]


ServerMessage = TypeAliasType(
    "ServerMessage",
    ReadyMessage | RecordsChangedMessage | EntitlementChangedMessage | HeartbeatMessage,
)
