import json
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed

from tests.support.api import get_error, open_websocket, receive_message
from tests.support.factories import create_entry


def wait_for_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(websocket)
    return closure.value.rcvd.code


def test_push_is_announced_with_its_revision(device):
    with device.listen() as websocket:
        device.push(entries=[create_entry(), create_entry()])
        assert receive_message(websocket) == {"type": "recordsChanged", "revision": 2}


def test_push_of_another_user_is_not_announced(api, device):
    with device.listen() as websocket:
        api.sign_in_with_premium().push(entries=[create_entry(), create_entry()])
        device.push(entries=[create_entry()])
        assert receive_message(websocket) == {"type": "recordsChanged", "revision": 1}


def test_purchase_is_announced_to_a_device_without_premium(api):
    device = api.sign_in()
    with device.listen() as websocket:
        device.buy_lifetime()
        assert receive_message(websocket) == {"type": "entitlementChanged"}


def test_resubmitted_purchase_is_not_announced(api):
    device = api.sign_in()
    device.buy_lifetime(device.user_id)
    with device.listen() as websocket:
        device.buy_lifetime(device.user_id)
        device.push(entries=[create_entry()])
        assert receive_message(websocket)["type"] == "recordsChanged"


def test_authenticates_by_first_message(api, device):
    with open_websocket(api.url) as websocket:
        websocket.send(json.dumps({"type": "authenticate", "accessToken": device.access_token}))
        assert receive_message(websocket) == {"type": "ready"}


@pytest.mark.parametrize(
    "message", ['{"type": "authenticate", "accessToken": "invalid"}', "not JSON", b"\xff"]
)
def test_closes_after_an_invalid_first_message(api, message):
    with open_websocket(api.url) as websocket:
        websocket.send(message)
        assert wait_for_close_code(websocket) == 4401


def test_ignores_a_token_in_the_url(api, device, monkeypatch):
    monkeypatch.setattr("tallyjar.sync.live.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    with open_websocket(api.url, f"/sync/live?accessToken={device.access_token}") as websocket:
        assert wait_for_close_code(websocket) == 4401


def test_closes_when_the_access_token_expires(start_api):
    device = start_api(access_token_lifetime_seconds=3).sign_in()
    with device.listen() as websocket:
        assert wait_for_close_code(websocket) == 4401
    assert get_error(device.request("GET", "/users/me")) == (401, "unauthorized")


def test_closes_when_the_user_is_deleted(device):
    with device.listen() as websocket:
        device.request("DELETE", "/users/me")
        assert wait_for_close_code(websocket) == 4401


def test_refuses_the_token_of_a_deleted_user(api, device):
    device.request("DELETE", "/users/me")
    with open_websocket(api.url, headers=device.headers) as websocket:
        assert wait_for_close_code(websocket) == 4401


def test_sends_a_heartbeat_when_idle(start_api):
    with start_api(heartbeat_interval_seconds=1).sign_in().listen() as websocket:
        assert receive_message(websocket) == {"type": "heartbeat"}


def test_refuses_the_33rd_connection_of_a_user(api, device):
    with ExitStack() as websockets:
        for _ in range(32):
            websockets.enter_context(device.listen())
        with open_websocket(api.url, headers=device.headers) as websocket:
            assert wait_for_close_code(websocket) == 4429
