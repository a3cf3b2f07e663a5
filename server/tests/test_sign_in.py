import hashlib
from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyjar.auth.cleanup import delete_expired_rows
from tallyjar.auth.rate_limits import get_client_network
from tests.support.api import get_error
from tests.support.factories import create_email
from tests.support.servers import run_job


def get_incorrect_code(code):
    return "000000" if code != "000000" else "000001"


def age_code(database, email, interval):
    database.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - %s::interval WHERE email = %s",
        [interval, email],
    )


def test_first_sign_in_creates_a_user_without_premium(api):
    email = create_email()
    body = api.verify_code(email, api.receive_code(email)).json()
    assert body["user"]["email"] == email
    assert body["entitlement"] == {"premiumUntil": None, "lifetime": False}


def test_addresses_are_case_insensitive(api):
    email = create_email()
    assert api.sign_in(email.upper()).user_id == api.sign_in(email).user_id


@pytest.mark.parametrize(
    "email",
    [
        "not-an-address",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
        "=?utf-8?q?b=40example.com=2C?=@example.com",
        "a\0@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_refuses_an_invalid_address(api, email):
    assert get_error(api.request_code(email)) == (400, "invalidRequest")


def test_responses_do_not_reveal_whether_an_address_has_an_account(api):
    def observe_responses(email):
        responses = [api.verify_code(email, "123456"), api.request_code(email)]
        responses.append(
            api.verify_code(email, get_incorrect_code(api.mailer.get_last_code(email)))
        )
        return [(response.status_code, response.text) for response in responses]

    assert observe_responses(api.sign_in().email) == observe_responses(create_email())


def test_stores_neither_the_code_nor_its_plain_hash(api, database):
    email = create_email()
    code = api.receive_code(email)
    row = database.execute("SELECT * FROM sign_in_codes WHERE email = %s", [email]).fetchone()
    assert not {code, code.encode(), hashlib.sha256(code.encode()).digest()} & set(row)


def test_code_hash_depends_on_the_secret_key(api, start_api):
    other_api = start_api(secret_key="0123456789abcdef" * 4)
    email = create_email()
    response = other_api.verify_code(email, api.receive_code(email))
    assert get_error(response) == (400, "incorrectCode")


def test_code_works_once_among_concurrent_requests(api):
    email = create_email()
    code = api.receive_code(email)
    with ThreadPoolExecutor(4) as pool:
        statuses = pool.map(lambda _: api.verify_code(email, code).status_code, range(4))
    assert sorted(statuses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age", "expected_status"), [("9 minutes", 200), ("10 minutes", 400)])
def test_code_lasts_ten_minutes(api, database, age, expected_status):
    email = create_email()
    code = api.receive_code(email)
    age_code(database, email, age)
    assert api.verify_code(email, code).status_code == expected_status


def test_code_works_on_the_fifth_attempt(api):
    email = create_email()
    code = api.receive_code(email)
    for _ in range(4):
        api.verify_code(email, get_incorrect_code(code))
    assert api.verify_code(email, code).status_code == 200


def test_code_allows_five_attempts_among_concurrent_requests(api):
    email = create_email()
    code = api.receive_code(email)
    with ThreadPoolExecutor(8) as pool:
        responses = pool.map(lambda _: api.verify_code(email, get_incorrect_code(code)), range(8))
    assert [response.json()["code"] for response in responses].count("incorrectCode") == 5
    assert get_error(api.verify_code(email, code)) == (400, "codeExpired")


def test_resending_does_not_reset_the_daily_attempt_limit(start_api):
    api = start_api(code_attempts_per_address_per_day=3)
    email = create_email()
    for _ in range(3):
        api.verify_code(email, get_incorrect_code(api.receive_code(email)))
    assert get_error(api.verify_code(email, api.receive_code(email))) == (429, "rateLimited")


def test_signing_in_resets_the_daily_attempt_limit(start_api):
    api = start_api(code_attempts_per_address_per_day=1)
    email = api.sign_in().email
    assert api.verify_code(email, api.receive_code(email)).status_code == 200


def test_limits_codes_per_address_across_workers(start_api):
    workers = [start_api(codes_per_address_per_hour=2) for _ in range(2)]
    email = create_email()
    assert [worker.request_code(email).status_code for worker in workers] == [204, 204]
    response = workers[0].request_code(email.upper())
    assert get_error(response) == (429, "rateLimited")
    assert 3400 < int(response.headers["Retry-After"]) <= 3600


def test_limits_codes_per_client(start_api):
    api = start_api(codes_per_client_per_hour=2)
    hosts = ["192.0.2.1", "192.0.2.1", "192.0.2.1", "192.0.2.2"]
    statuses = [api.request_code(create_email(), client_host=host).status_code for host in hosts]
    assert statuses == [204, 204, 429, 204]


def test_rate_limit_ends_with_its_window(start_api, database):
    api = start_api(codes_per_address_per_hour=1)
    email = create_email()
    api.request_code(email)
    database.execute("UPDATE rate_limits SET expires_at = now()")
    assert [api.request_code(email).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_identifies_a_client_by_its_network(host, expected):
    assert get_client_network(host) == expected


def test_concurrent_cleanups_delete_only_expired_rows(api, database, database_url):
    expired, current = api.sign_in(), api.sign_in()
    api.request_code(expired.email)
    api.request_code(current.email)
    age_code(database, expired.email, "10 minutes")
    database.execute("UPDATE sessions SET expires_at = now() WHERE user_id = %s", [expired.user_id])

    run_job(database_url, delete_expired_rows, worker_count=3)

    emails = {email for (email,) in database.execute("SELECT email FROM sign_in_codes")}
    user_ids = {user_id for (user_id,) in database.execute("SELECT user_id::text FROM sessions")}
    assert emails & {expired.email, current.email} == {current.email}
    assert user_ids & {expired.user_id, current.user_id} == {current.user_id}
