"""A second worker process, whose connections to PostgreSQL pass through a proxy."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import psycopg
import pytest
from sqlalchemy import make_url

from dev.processes import start_dev_server
from tests.support.api import create_http_client, get_error, receive_message
from tests.support.factories import create_entry, create_record
from tests.support.servers import wait_until
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="module")
def proxy(database_url):
    url = make_url(database_url)
    tcp_proxy = TcpProxy((url.host or "127.0.0.1", url.port or 5432))
    yield tcp_proxy
    tcp_proxy.stop()


@pytest.fixture(scope="module")
def worker(database_url, proxy):
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.server_address[1])
    with (
        start_dev_server(url.render_as_string(hide_password=False)) as process,
        create_http_client(process.url) as http,
    ):
        yield http


def wait_for_records_changed(websocket):
    while (message := receive_message(websocket))["type"] != "recordsChanged":
        pass
    return message["revision"]


def test_push_reaches_a_websocket_on_another_process(device, worker):
    with device.listen(worker.base_url) as websocket:
        device.push(entries=[create_entry()])
        assert wait_for_records_changed(websocket) == 1


def test_websocket_catches_up_and_continues_after_an_outage(device, worker, proxy):
    with device.listen(worker.base_url) as websocket:
        proxy.start_outage()
        device.push(entries=[create_entry()])
        proxy.end_outage()
        assert wait_for_records_changed(websocket) is None

        device.push(entries=[create_entry()])
        assert wait_for_records_changed(websocket) == 2


def test_requests_give_503_during_an_outage(device, worker, proxy):
    proxy.start_outage()
    responses = [worker.get("/health"), replace(device, http=worker).send_pull()]
    proxy.end_outage()
    assert {get_error(response) for response in responses} == {(503, "databaseUnavailable")}


def test_first_request_after_a_restart_succeeds(worker, proxy):
    worker.get("/health")
    proxy.start_outage()
    proxy.end_outage()
    assert worker.get("/health").json() == {"status": "ok"}


def test_push_interrupted_by_a_restart_is_absent_until_retried(
    device, worker, proxy, database, database_url
):
    device = replace(device, http=worker)
    records = {"labels": [create_record("labels")], "entries": [create_entry()]}
    blocked_query = "SELECT FROM pg_locks WHERE relation = 'entries'::regclass AND NOT granted"
    with ThreadPoolExecutor(1) as pool, psycopg.connect(database_url) as blocker:
        # Stops the push after it has written the label.
        blocker.execute("LOCK entries")
        interrupted_push = pool.submit(device.send_push, **records)
        wait_until(lambda: database.execute(blocked_query).rowcount)
        proxy.start_outage()
        assert get_error(interrupted_push.result()) == (503, "databaseUnavailable")
    proxy.end_outage()
    assert not any(device.pull()["records"].values())

    device.push(**records)

    assert {name: items for name, items in device.pull()["records"].items() if items} == records
