import json
import logging

import pytest
import structlog

from tallyjar.logs import configure_logging
from tests.support.api import get_error
from tests.support.factories import create_entry
from tests.support.servers import wait_until


@pytest.fixture
def read_log(capsys):
    """Returns a function that waits for `text` in the log, and returns the log so far."""
    output = []

    def wait_for_text(text):
        def has_text():
            output.append(capsys.readouterr().out)
            return text in "".join(output)

        wait_until(has_text)
        return "".join(output)

    yield wait_for_text
    logging.getLogger().handlers.clear()
    structlog.reset_defaults()


def test_request_is_logged_as_json_without_its_content(device, read_log):
    configure_logging()
    device.push(entries=[create_entry()])
    event = json.loads(read_log("/sync/push").splitlines()[-1])
    assert event.keys() == {
        "timestamp",
        "level",
        "event",
        "method",
        "path",
        "status",
        "duration_ms",
    }
    assert (event["method"], event["path"], event["status"]) == ("POST", "/sync/push", 200)


def test_database_error_is_logged_without_the_values_that_it_quotes(start_api, database, read_log):
    device = start_api().sign_in_with_premium()
    configure_logging()
    database.execute("ALTER TABLE entries ADD CONSTRAINT failure CHECK (false) NOT VALID")
    response = device.send_push(entries=[create_entry(note="Private note", amount="987654.32")])
    database.execute("ALTER TABLE entries DROP CONSTRAINT failure")

    log = read_log("IntegrityError")

    assert get_error(response) == (500, "internalError")
    assert "Private note" not in log + response.text
    assert "987654.32" not in log + response.text
