"""The sync queries, built once. PostgreSQL parses and builds the records' JSON itself."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    JSON,
    BigInteger,
    ColumnElement,
    Executable,
    Numeric,
    ScalarSelect,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    column,
    func,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from tallyjar.auth.models import UserRow
from tallyjar.billing.entitlements import IS_PREMIUM
from tallyjar.sync.collections import COLLECTIONS, Collection

USER_ID = bindparam("owner_id", type_=Uuid[UUID]())
SINCE = bindparam("since", type_=BigInteger)
UNTIL = bindparam("until", type_=BigInteger)


def _build_upsert(collection: Collection) -> Executable:
    """Stores the later ones of `records_json`, numbered after `since`, and returns their ids."""
    model = collection.model
    incoming = (
        func.json_to_recordset(cast(bindparam("records_json", type_=Text), JSON))
        .table_valued(*(column(field.name, field.type) for field in collection.field_columns))
        .render_derived(with_types=True)
    )
    column_names = ["user_id", "revision", *collection.schema.model_fields]
    statement = insert(model).from_select(
        column_names, select(USER_ID, SINCE + func.row_number().over(), incoming)
    )
    return statement.on_conflict_do_update(
        index_elements=[model.user_id, model.id],
        set_={
            name: statement.excluded[name] for name in column_names if name not in ("user_id", "id")
        },
        where=statement.excluded.updated_at > model.updated_at,
    ).returning(model.id)


def _select_json_array(collection: Collection, condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    """The user's records that meet `condition`, in the API's format and in revision order."""
    fields = (
        (cast(field, Text) if isinstance(field.type, Numeric) else field).label(
            to_camel(field.name)
        )
        for field in collection.field_columns
    )
    rows = (
        select(*fields)
        .where(collection.model.user_id == USER_ID, condition)
        .order_by(collection.model.revision)
        .subquery()
    )
    json_array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"))
    return select(json_array).scalar_subquery()


def _build_pull() -> Executable:
    """One statement, so that the user's revision and all tables come from one snapshot."""
    record_set = select(
        *(
            _select_json_array(
                collection,
                (collection.model.revision > SINCE) & (collection.model.revision <= UNTIL),
            ).label(collection.name)
            for collection in COLLECTIONS
        )
    ).subquery()
    records_json = select(cast(func.row_to_json(record_set.table_valued()), Text)).scalar_subquery()
    return select(
        UserRow.revision, UserRow.sync_generation, case((IS_PREMIUM, records_json))
    ).where(UserRow.id == USER_ID)


UPSERT_RECORDS = {collection.name: _build_upsert(collection) for collection in COLLECTIONS}
SELECT_RECORDS_BY_IDS = {
    collection.name: select(
        _select_json_array(
            collection, collection.model.id == any_(bindparam("ids", type_=ARRAY(Text)))
        )
    )
    for collection in COLLECTIONS
}
SELECT_PAGE = _build_pull()
# Held until commit, this lock makes the order of a user's revisions equal their commit order.
LOCK_USER = (
    select(UserRow.revision, UserRow.sync_generation, IS_PREMIUM)
    .where(UserRow.id == USER_ID)
    .with_for_update(key_share=True)
)
SET_REVISION = update(UserRow).where(UserRow.id == USER_ID).values(revision=UNTIL)
