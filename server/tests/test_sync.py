from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import Engine, event

from tallyjar.sync.collections import COLLECTIONS
from tests.support.api import get_error
from tests.support.factories import create_entry, create_record, create_record_set


def test_pull_returns_every_record_type_as_pushed(device):
    records = create_record_set()
    device.push(**records)
    assert device.pull()["records"] == records


def test_pull_returns_null_in_every_nullable_field(device):
    records = {}
    for collection in COLLECTIONS:
        columns = collection.model.__table__.columns
        fields = collection.schema.model_fields.items()
        nulls = {field.alias: None for name, field in fields if columns[name].nullable}
        records[collection.name] = [create_record(collection.name, **nulls)]
    device.push(**records)
    assert device.pull()["records"] == records


@pytest.mark.parametrize("note", ["'); DROP TABLE entries; --", '{"a"}\\u0000\n%s', "🍜" * 200])
def test_note_stays_text(device, note):
    device.push(entries=[create_entry(note=note)])
    assert device.pull_entries()[0]["note"] == note


def test_later_version_replaces_the_stored_one(device):
    device.push(entries=[create_entry(id="a", updatedAt=1)])
    deletion = create_entry(id="a", updatedAt=2, deleted=True)
    device.push(entries=[deletion])
    assert device.pull_entries() == [deletion]


@pytest.mark.parametrize("updated_at", [4, 5])
def test_version_that_is_not_later_gets_the_stored_one_back(device, updated_at):
    stored = create_entry(id="a", updatedAt=5, note="stored")
    device.push(entries=[stored])
    response = device.push(entries=[create_entry(id="a", updatedAt=updated_at), create_entry()])
    assert response["keptRecords"]["entries"] == [stored]
    assert device.pull_entries()[0] == stored


def test_repeating_a_push_changes_nothing(device):
    records = create_record_set()
    device.push(**records)
    response = device.push(**records)
    assert (response["previousRevision"], response["revision"]) == (12, 12)
    assert response["keptRecords"] == records


def test_push_reports_the_revisions_before_and_after(device):
    device.push(entries=[create_entry()])
    response = device.push(entries=[create_entry()], labels=[create_record("labels")])
    assert (response["previousRevision"], response["revision"]) == (1, 3)


@settings(max_examples=15, derandomize=True, deadline=None, database=None)
@given(st.lists(st.lists(st.tuples(st.sampled_from("abc"), st.integers(0, 4))), max_size=4))
def test_incremental_pulls_converge_on_the_latest_versions(api, batches):
    device = api.sign_in_with_premium()
    expected, pulled, cursor = {}, {}, 0
    for batch in batches:
        device.push(entries=[create_entry(id=key, updatedAt=time) for key, time in batch])
        for key, time in batch:
            expected[key] = max(time, expected.get(key, 0))
        page = device.pull(cursor)
        cursor = page["cursor"]
        pulled |= {entry["id"]: entry["updatedAt"] for entry in page["records"]["entries"]}
    assert pulled == expected


def test_pull_pages_across_collections(device):
    device.push(**create_record_set())
    pages = [device.pull(since, limit=5) for since in (0, 5, 10)]
    assert [sum(map(len, page["records"].values())) for page in pages] == [5, 5, 2]
    assert [(page["cursor"], page["hasMore"], page["remainingCount"]) for page in pages] == [
        (5, True, 7),
        (10, True, 2),
        (12, False, 0),
    ]


def test_concurrent_pushes_during_paged_pulls_lose_no_record(device):
    def push_batches():
        pushed_ids = set()
        for _ in range(15):
            entries = [create_entry() for _ in range(7)]
            labels = [create_record("labels") for _ in range(3)]
            device.push(entries=entries, labels=labels)
            pushed_ids.update(record["id"] for record in entries + labels)
        return pushed_ids

    pulled_ids, cursor = set(), 0
    with ThreadPoolExecutor(4) as pool:
        writers = [pool.submit(push_batches) for _ in range(4)]
        while True:
            are_writers_done = all(writer.done() for writer in writers)
            page = device.pull(cursor, limit=47)
            cursor = page["cursor"]
            pulled_ids.update(item["id"] for items in page["records"].values() for item in items)
            if are_writers_done and not page["hasMore"]:
                break
    assert pulled_ids == set().union(*(writer.result() for writer in writers))
    assert len(pulled_ids) == 600


def test_user_cannot_read_the_records_of_another(api, device):
    device.push(**create_record_set())
    assert not any(api.sign_in_with_premium().pull()["records"].values())


def test_users_with_equal_ids_keep_separate_records(api, device):
    other_device = api.sign_in_with_premium()
    records = create_record_set()
    other_records = {name: [items[0] | {"updatedAt": 2000}] for name, items in records.items()}
    device.push(**records)
    other_device.push(**other_records)
    assert device.push(**records)["keptRecords"] == records
    assert device.pull()["records"] == records
    assert other_device.pull()["records"] == other_records


def test_statement_count_of_a_push_is_independent_of_its_size(device):
    def count_statements(record_count):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        device.push(entries=[create_entry() for _ in range(record_count)])
        event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_statements(1) == count_statements(1000) == 4


def test_sync_without_premium_gives_403(api):
    device = api.sign_in()
    assert get_error(device.send_pull()) == (403, "premiumRequired")
    assert get_error(device.send_push(entries=[create_entry()])) == (403, "premiumRequired")


@pytest.mark.parametrize(
    ("version", "expected"),
    [("0", (426, "appUpdateRequired")), ("2", (400, "unsupportedRecordFormat"))],
)
def test_refuses_another_record_format(device, version, expected):
    headers = {"X-Record-Format-Version": version}
    assert get_error(device.request("GET", "/sync/pull?since=0", headers)) == expected
    assert (
        get_error(device.request("POST", "/sync/push", headers, json={"records": {}})) == expected
    )
