import io

import pytest
from alembic import command
from pydantic import TypeAdapter, ValidationError

from tallyjar.database import create_alembic_config
from tallyjar.sync.collections import COLLECTIONS
from tallyjar.sync.schemas import PartialRecordSet, RecordSet


def accepts_null(field):
    try:
        TypeAdapter(field.annotation).validate_python(None)
    except ValidationError:
        return False
    return True


def test_migrations_build_the_schema_that_the_models_declare(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()
    command.check(config)
    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


@pytest.mark.parametrize("collection", COLLECTIONS, ids=lambda collection: collection.name)
def test_table_has_a_column_of_equal_nullability_for_each_field(collection):
    columns = {column.name: column.nullable for column in collection.model.__table__.columns}
    fields = {name: accepts_null(field) for name, field in collection.schema.model_fields.items()}
    assert columns == fields | {"user_id": False, "revision": False}


@pytest.mark.parametrize("record_set", [RecordSet, PartialRecordSet])
def test_record_set_has_a_field_for_each_collection(record_set):
    aliases = [field.alias for field in record_set.model_fields.values()]
    assert aliases == [collection.name for collection in COLLECTIONS]
