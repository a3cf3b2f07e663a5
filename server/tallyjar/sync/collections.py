"""Pairs each record schema with its table."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement

from tallyjar.sync import models, records
from tallyjar.sync.schemas import CollectionName


@dataclass(frozen=True)
class Collection:
    name: CollectionName
    schema: type[records.Record]
    model: type[models.RecordRow]

    @property
    def field_columns(self) -> list[ColumnElement[Any]]:
        """The columns that hold the record's fields: all but `user_id` and `revision`."""
        return [self.model.__table__.c[field_name] for field_name in self.schema.model_fields]


COLLECTIONS = (
    Collection("plans", records.Plan, models.PlanRow),
    Collection("planSlots", records.PlanSlot, models.PlanSlotRow),
    Collection("ledgers", records.Ledger, models.LedgerRow),
    Collection("categories", records.Category, models.CategoryRow),
    Collection("labels", records.Label, models.LabelRow),
    Collection("accounts", records.Account, models.AccountRow),
    Collection("balanceAdjustments", records.BalanceAdjustment, models.BalanceAdjustmentRow),
    Collection("entries", records.Entry, models.EntryRow),
    Collection("debts", records.Debt, models.DebtRow),
    Collection("debtPayments", records.DebtPayment, models.DebtPaymentRow),
    Collection("autoRules", records.AutoRule, models.AutoRuleRow),
    Collection("settings", records.Settings, models.SettingsRow),
)
