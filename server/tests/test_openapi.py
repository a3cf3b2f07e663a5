from functools import cache

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tallyjar.openapi import OPENAPI_PATH
from tests.support.factories import create_record_set

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]
schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
def get_headers(api):
    """Each operation has its own user, because one of the operations deletes it."""

    @cache
    def create_user_for(_operation_label):
        device = api.sign_in_with_premium()
        device.push(**create_record_set())
        return device.headers

    return create_user_for


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_the_schema(case, api, get_headers):
    headers = get_headers(case.operation.label)
    response = case.call(base_url=api.url, headers=headers)
    case.validate_response(response, checks=CHECKS)
