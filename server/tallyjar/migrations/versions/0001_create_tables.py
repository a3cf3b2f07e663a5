"""Create the user, purchase and record tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.types import TypeEngine

revision = "0001"
down_revision = None

TEXT = sa.Text()
BOOLEAN = sa.Boolean()
INTEGER = sa.Integer()
BIGINT = sa.BigInteger()
AMOUNT = sa.Numeric(11, 2)
SIGNED_AMOUNT = sa.Numeric(17, 2)
DATE = sa.Date()
LOCAL_TIME = sa.DateTime()
INSTANT = sa.DateTime(timezone=True)
RANDOM_UUID = sa.func.gen_random_uuid()


def define_columns(*, nullable: bool = False, **types: TypeEngine[Any]) -> list[sa.Column[Any]]:
    return [sa.Column(name, type_, nullable=nullable) for name, type_ in types.items()]


def define_user_reference(*, index: bool = False) -> sa.Column[Any]:
    reference = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), reference, nullable=False, index=index)


def create_record_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        define_user_reference(),
        *define_columns(
            id=sa.Text(collation="C"), revision=BIGINT, updated_at=BIGINT, deleted=BOOLEAN
        ),
        *columns,
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(f"ix_{name}_user_id_revision", name, ["user_id", "revision"])


def create_user_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=RANDOM_UUID),
        sa.Column("email", TEXT, nullable=False, unique=True),
        sa.Column("revision", BIGINT, nullable=False, server_default="0"),
        sa.Column("sync_generation", sa.Uuid(), nullable=False, server_default=RANDOM_UUID),
        sa.Column("created_at", INSTANT, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", TEXT, primary_key=True),
        *define_columns(code_hash=sa.LargeBinary(), attempt_count=INTEGER),
        sa.Column("expires_at", INSTANT, nullable=False, index=True),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=RANDOM_UUID),
        define_user_reference(index=True),
        sa.Column("rotation_count", INTEGER, nullable=False),
        sa.Column("expires_at", INSTANT, nullable=False, index=True),
    )
    op.create_table(
        "rate_limits",
        sa.Column("key_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("request_count", INTEGER, nullable=False),
        sa.Column("expires_at", INSTANT, nullable=False, index=True),
    )
    op.create_table(
        "purchases",
        sa.Column("store", TEXT, primary_key=True),
        sa.Column("purchase_id", TEXT, primary_key=True),
        define_user_reference(index=True),
        sa.Column("product_id", TEXT),
        sa.Column("lifetime", BOOLEAN, nullable=False),
        sa.Column("expires_at", INSTANT),
        sa.Column("next_verification_at", INSTANT, index=True),
    )


def create_record_tables() -> None:
    create_record_table(
        "plans",
        *define_columns(name=TEXT, mode=TEXT, icon=TEXT, color=TEXT),
        *define_columns(start_date=DATE, period_count=INTEGER, created_at=BIGINT),
        *define_columns(nullable=True, base_amount=AMOUNT, target=AMOUNT),
        *define_columns(nullable=True, deadline=DATE, archived_at=LOCAL_TIME),
    )
    create_record_table(
        "plan_slots",
        *define_columns(plan_id=TEXT, index=INTEGER, due_date=DATE, amount=AMOUNT, done=BOOLEAN),
        *define_columns(nullable=True, done_at=LOCAL_TIME, note=TEXT),
    )
    create_record_table(
        "ledgers",
        *define_columns(icon=TEXT, color=TEXT, built_in=BOOLEAN, sort_index=INTEGER),
        *define_columns(nullable=True, name=TEXT),
    )
    create_record_table(
        "categories",
        *define_columns(type=TEXT, icon=TEXT, color=TEXT, built_in=BOOLEAN, sort_index=INTEGER),
        *define_columns(nullable=True, name=TEXT, parent_id=TEXT, budget_monthly=AMOUNT),
    )
    create_record_table("labels", *define_columns(kind=TEXT, name=TEXT))
    create_record_table(
        "accounts",
        *define_columns(name=TEXT, kind=TEXT, opening_balance=SIGNED_AMOUNT, opened_on=DATE),
        *define_columns(include_in_net=BOOLEAN, sort_index=INTEGER),
    )
    create_record_table(
        "balance_adjustments",
        *define_columns(account_id=TEXT, amount=SIGNED_AMOUNT, occurred_at=LOCAL_TIME),
    )
    create_record_table(
        "entries",
        *define_columns(ledger_id=TEXT, type=TEXT, amount=AMOUNT, occurred_at=LOCAL_TIME),
        *define_columns(label_ids=sa.ARRAY(TEXT), note=TEXT, source=TEXT, affects_balance=BOOLEAN),
        *define_columns(nullable=True, category_id=TEXT, account_id=TEXT, to_account_id=TEXT),
        *define_columns(nullable=True, import_hash=TEXT, import_batch_id=TEXT),
    )
    create_record_table(
        "debts",
        *define_columns(direction=TEXT, counterparty=TEXT, principal=AMOUNT),
        *define_columns(opened_on=DATE, note=TEXT),
        *define_columns(nullable=True, instalments=INTEGER, instalment_amount=AMOUNT),
        *define_columns(nullable=True, due_date=DATE, account_id=TEXT, settled_at=LOCAL_TIME),
    )
    create_record_table(
        "debt_payments",
        *define_columns(debt_id=TEXT, amount=AMOUNT, occurred_at=LOCAL_TIME),
        *define_columns(nullable=True, account_id=TEXT),
    )
    create_record_table(
        "auto_rules",
        *define_columns(type=TEXT, amount=AMOUNT, category_id=TEXT, ledger_id=TEXT, note=TEXT),
        *define_columns(repeat=TEXT, active=BOOLEAN, anchor_date=DATE, effective_from=DATE),
        *define_columns(nullable=True, account_id=TEXT),
    )
    create_record_table("settings", *define_columns(currency=TEXT, tab_order=TEXT))


def upgrade() -> None:
    create_user_tables()
    create_record_tables()
