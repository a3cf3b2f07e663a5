from dataclasses import replace

import jwt
import pytest

from tallyjar.database import Base
from tests.support.api import get_error
from tests.support.factories import create_entry, create_record_set


def rotate_token(api, refresh_token):
    return api.refresh_tokens(refresh_token).raise_for_status().json()["refreshToken"]


def sign_out(api, refresh_token):
    return api.http.post("/auth/sign-out", json={"refreshToken": refresh_token})


def find_tables_that_mention(database, device):
    query = "SELECT FROM {} AS row WHERE row::text ~ %s"
    pattern = f"{device.user_id}|{device.email}"
    return {
        table
        for table in Base.metadata.tables
        if database.execute(query.format(table), [pattern]).rowcount
    }


def test_refresh_returns_a_working_access_token(api, device):
    access_token = api.refresh_tokens(device.refresh_token).json()["accessToken"]
    response = replace(device, access_token=access_token).request("GET", "/users/me")
    assert response.json()["user"] == {"id": device.user_id, "email": device.email}


def test_refresh_tolerates_a_lost_response(api, device):
    api.refresh_tokens(device.refresh_token)
    successor = rotate_token(api, device.refresh_token)
    assert api.refresh_tokens(successor).status_code == 200


def test_reusing_a_superseded_refresh_token_revokes_the_session(api, device):
    latest = rotate_token(api, rotate_token(api, device.refresh_token))
    assert get_error(api.refresh_tokens(device.refresh_token)) == (401, "unauthorized")
    assert get_error(api.refresh_tokens(latest)) == (401, "unauthorized")


def test_refresh_token_survives_a_restore_of_an_older_database(api, device, database):
    latest = rotate_token(api, rotate_token(api, device.refresh_token))
    database.execute("UPDATE sessions SET rotation_count = 0 WHERE user_id = %s", [device.user_id])
    assert api.refresh_tokens(latest).status_code == 200


def test_sign_out_revokes_only_its_own_session(api, device):
    other_device = api.sign_in(device.email)
    sign_out(api, device.refresh_token)
    assert api.refresh_tokens(device.refresh_token).status_code == 401
    assert api.refresh_tokens(other_device.refresh_token).status_code == 200


def test_sign_out_succeeds_with_an_invalid_token(api):
    assert sign_out(api, "invalid").status_code == 204


def test_access_and_refresh_tokens_are_not_interchangeable(api, device):
    assert api.refresh_tokens(device.access_token).status_code == 401
    assert replace(device, access_token=device.refresh_token).send_pull().status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [(jwt.Key.from_secret("0123456789abcdef" * 4, "HS256"), "HS256"), (None, "none")],
)
def test_refuses_a_token_that_the_server_did_not_sign(device, key, algorithm):
    payload = jwt.decode(device.access_token, options={"verify_signature": False})
    response = replace(device, access_token=jwt.encode(payload, key, algorithm)).send_pull()
    assert get_error(response) == (401, "unauthorized")


def test_missing_token_gives_401(api):
    assert get_error(api.http.get("/users/me")) == (401, "unauthorized")


def test_deleting_the_account_erases_every_row_of_the_user(api, device, database):
    device.push(**create_record_set())
    api.request_code(device.email)
    assert find_tables_that_mention(database, device) == set(Base.metadata.tables) - {"rate_limits"}

    assert device.request("DELETE", "/users/me").status_code == 204

    assert find_tables_that_mention(database, device) == set()


def test_tokens_of_a_deleted_user_give_401(api, device):
    device.request("DELETE", "/users/me")
    responses = [
        device.request("GET", "/users/me"),
        device.request("DELETE", "/users/me"),
        device.send_pull(),
        device.send_push(entries=[create_entry()]),
        device.buy_lifetime(),
        api.refresh_tokens(device.refresh_token),
    ]
    assert {get_error(response) for response in responses} == {(401, "unauthorized")}
