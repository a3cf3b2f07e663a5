"""A client of the running server, as the app would use it."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

import httpx
from websockets.sync.client import connect

from dev.fakes import FakeMailer
from tallyjar.billing.schemas import LIFETIME_PRODUCT_ID, YEARLY_PRODUCT_ID
from tests.support.factories import create_email
from tests.support.servers import WAIT_TIMEOUT_SECONDS


def create_http_client(url):
    # `verify=False` skips loading certificates, which plain HTTP does not use.
    return httpx.Client(base_url=url, timeout=60, trust_env=False, verify=False)


def get_error(response):
    return response.status_code, response.json()["code"]


def receive_message(websocket):
    return json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))


def open_websocket(url, path="/sync/live", headers=None):
    return connect(str(url).replace("http", "ws", 1) + path, additional_headers=headers, proxy=None)


@dataclass
class Device:
    http: httpx.Client
    user_id: str
    email: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}", "X-Record-Format-Version": "1"}

    def request(self, method, path, headers=None, **options):
        return self.http.request(method, path, headers=self.headers | (headers or {}), **options)

    def send_push(self, **records):
        # `json.dumps` escapes a lone surrogate as JSON.stringify does; httpx would refuse it.
        content = json.dumps({"records": records})
        return self.request(
            "POST", "/sync/push", {"Content-Type": "application/json"}, content=content
        )

    def push(self, **records):
        return self.send_push(**records).raise_for_status().json()

    def send_pull(self, since=0, **parameters):
        return self.request("GET", "/sync/pull", params={"since": since, **parameters})

    def pull(self, since=0, **parameters):
        return self.send_pull(since, **parameters).raise_for_status().json()

    def pull_entries(self, since=0):
        return self.pull(since)["records"]["entries"]

    def submit_purchase(self, product_id, proof, store="appStore"):
        body = {"store": store, "productId": product_id, "proof": proof}
        return self.request("POST", "/billing/purchases", json=body)

    def buy_lifetime(self, transaction_id=None):
        proof = f"fake:{LIFETIME_PRODUCT_ID}:{transaction_id or uuid4()}"
        return self.submit_purchase(LIFETIME_PRODUCT_ID, proof)

    def buy_yearly(self, expires_at_ms):
        proof = f"fake:{YEARLY_PRODUCT_ID}:{self.user_id}:{expires_at_ms}"
        return self.submit_purchase(YEARLY_PRODUCT_ID, proof)

    def get_entitlement(self):
        return self.request("GET", "/users/me").json()["entitlement"]

    @contextmanager
    def listen(self, url=None):
        with open_websocket(url or self.http.base_url, headers=self.headers) as websocket:
            assert receive_message(websocket) == {"type": "ready"}
            yield websocket


@dataclass
class Api:
    url: str
    http: httpx.Client
    mailer: FakeMailer

    def request_code(self, email, language="en", client_host=None):
        headers = {"X-Forwarded-For": client_host} if client_host else {}
        return self.http.post(
            "/auth/code", json={"email": email, "language": language}, headers=headers
        )

    def receive_code(self, email):
        self.request_code(email).raise_for_status()
        return self.mailer.get_last_code(email.lower())

    def verify_code(self, email, code):
        return self.http.post("/auth/verify", json={"email": email, "code": code})

    def refresh_tokens(self, refresh_token):
        return self.http.post("/auth/refresh", json={"refreshToken": refresh_token})

    def sign_in(self, email=None):
        email = email or create_email()
        body = self.verify_code(email, self.receive_code(email)).raise_for_status().json()
        user = body["user"]
        return Device(
            self.http, user["id"], user["email"], body["accessToken"], body["refreshToken"]
        )

    def sign_in_with_premium(self):
        device = self.sign_in()
        device.buy_lifetime().raise_for_status()
        return device
