import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.api import get_error
from tests.support.factories import create_entry, create_record

JSON_HEADERS = {"Content-Type": "application/json"}


def post_without_body(api, path, declared_size, access_token):
    headers = {"Content-Length": declared_size, "Authorization": f"Bearer {access_token}"}
    with closing(HTTPConnection("127.0.0.1", api.http.base_url.port, timeout=20)) as connection:
        connection.request("POST", path, headers=headers)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", "a\0b"),
        ("note", "a\ud83d"),
        ("note", "a" * 201),
        ("note", None),
        ("amount", "1.005"),
        ("amount", "0.00"),
        ("amount", "1000000000.00"),
        ("amount", "1.00\n"),
        ("amount", 12.5),
        ("occurredAt", "2027-02-29T00:00:00"),
        ("occurredAt", "2027-01-01T00:00:00Z"),
        ("occurredAt", "1899-12-31T00:00:00"),
        ("updatedAt", 2**53),
        ("updatedAt", "1"),
        ("updatedAt", float("nan")),
        ("labelIds", ["a", "b", "c", "d"]),
        ("ledgerId", "a b"),
        ("type", "refund"),
        ("unknownField", 1),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_invalid_record_is_rejected_by_itself(device, field, value):
    valid_entry = create_entry()
    response = device.push(entries=[valid_entry, create_entry(id="invalid", **{field: value})])
    [rejection] = response["rejections"]
    assert rejection.pop("reason").startswith(f"{field}: ")
    assert rejection == {"collection": "entries", "index": 1, "id": "invalid"}
    assert device.pull_entries() == [valid_entry]


@pytest.mark.parametrize(
    "value", [None, "text", [], {}, {"id": "\ud83d"}, create_entry(id="a" * 81)]
)
def test_record_without_a_valid_id_is_rejected_by_index(device, value):
    [rejection] = device.push(entries=[value])["rejections"]
    assert (rejection["index"], rejection["id"]) == (0, None)


@pytest.mark.parametrize("name", ["\ud83d", "\0", "a" * 10_000], ids=["surrogate", "NUL", "long"])
def test_unknown_field_of_any_name_gets_a_short_reason(device, name):
    [rejection] = device.push(entries=[create_entry() | {name: 1}])["rejections"]
    assert 0 < len(rejection["reason"]) <= 300


def test_record_with_too_many_fields_is_rejected_before_they_are_validated(device):
    [rejection] = device.push(labels=[dict.fromkeys(range(65))])["rejections"]
    assert rejection["reason"] == "Value error, object has 65 fields; the limit is 64"


def test_repeated_id_keeps_the_first_of_the_latest_versions(device):
    versions = [(1, "old"), (2, "first"), (2, "second")]
    device.push(
        entries=[create_entry(id="a", updatedAt=time, note=note) for time, note in versions]
    )
    assert [entry["note"] for entry in device.pull_entries()] == ["first"]


def test_accepts_a_full_batch_of_the_largest_records(device):
    references = [
        "ledgerId",
        "categoryId",
        "accountId",
        "toAccountId",
        "importHash",
        "importBatchId",
    ]
    fields = dict.fromkeys(references, "a" * 80) | {"labelIds": ["a" * 80] * 3, "note": "🍜" * 200}
    entries = [create_entry(id=f"{index:080}", **fields) for index in range(1000)]
    assert device.push(entries=entries)["revision"] == 1000


def test_refuses_more_than_1000_records_over_all_collections(device):
    response = device.send_push(entries=[create_entry()] * 1000, labels=[create_record("labels")])
    assert get_error(response) == (400, "invalidRequest")
    assert device.pull()["cursor"] == 0


def test_refuses_an_unknown_collection(device):
    assert get_error(device.send_push(goals=[])) == (400, "invalidRequest")


def test_refuses_a_page_above_10000_records(device):
    assert get_error(device.send_pull(limit=10_001)) == (400, "invalidRequest")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{", id="truncated"),
        pytest.param(b'"\xff"', id="not UTF-8"),
        pytest.param(b"[" * 20_000, id="deeply nested"),
        pytest.param(b"9" * 20_000, id="long number"),
        pytest.param(rb'{"\ud83d": 1}', id="surrogate in a name"),
        pytest.param(rb'{"refreshToken": "\ud83d"}', id="surrogate in a value"),
    ],
)
@pytest.mark.parametrize("path", ["/sync/push", "/auth/refresh"])
def test_malformed_body_gives_400(device, path, content):
    response = device.request("POST", path, JSON_HEADERS, content=content)
    assert get_error(response) == (400, "invalidRequest")


@pytest.mark.parametrize(("path", "size"), [("/sync/push", 4 * 2**20), ("/auth/code", 32 * 2**10)])
def test_refuses_a_declared_size_above_the_limit_without_reading_the_body(api, device, path, size):
    assert post_without_body(api, path, size + 1, device.access_token) == (413, "payloadTooLarge")


def test_refuses_an_unauthenticated_push_without_reading_the_body(api):
    assert post_without_body(api, "/sync/push", 2**20, "invalid") == (401, "unauthorized")


def test_refuses_a_chunked_body_above_the_limit(device):
    chunks = (b" " * 2**20 for _ in range(5))
    response = device.request("POST", "/sync/push", JSON_HEADERS, content=chunks)
    assert get_error(response) == (413, "payloadTooLarge")


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/missing", (404, "notFound")), ("/auth/code", (405, "methodNotAllowed"))],
)
def test_routing_errors_use_the_error_format(api, path, expected):
    assert get_error(api.http.get(path)) == expected
