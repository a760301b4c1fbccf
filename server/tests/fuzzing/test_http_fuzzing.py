from typing import Any

import httpx
import schemathesis
from schemathesis import Case
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from sorrel.openapi import OPENAPI_PATH
from tests.fuzzing.examples import DEFAULT_EXAMPLE_COUNT, EXAMPLE_COUNT, fuzz_settings
from tests.support.clients import Clinician, Patient, SignedInClient

CHECKS: list[Any] = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
# This phase adds hundreds of boundary cases, regardless of the example count.
schema.config.phases.coverage.enabled = EXAMPLE_COUNT > DEFAULT_EXAMPLE_COUNT


def build_auth_headers(client: SignedInClient) -> dict[str, str]:
    return {"Authorization": f"Bearer {client.token}"}


@schema.parametrize()
@fuzz_settings
def test_generated_request_gets_a_documented_response_below_500(
    case: Case[Any], server_url: str, patient: Patient, clinician: Clinician
) -> None:
    for headers in ({}, build_auth_headers(patient), build_auth_headers(clinician)):
        case.call_and_validate(server_url, headers=headers, checks=CHECKS)


@schema.include(path_regex="threadId").parametrize()
@fuzz_settings
def test_generated_request_for_an_existing_thread_gets_a_documented_response_below_500(
    case: Case[Any], server_url: str, clinician: Clinician, thread_id: str
) -> None:
    case.path_parameters["threadId"] = thread_id

    case.call_and_validate(server_url, headers=build_auth_headers(clinician), checks=CHECKS)


@schema.include(name="PUT /backup").parametrize()
@fuzz_settings
def test_generated_upload_with_a_valid_precondition_gets_a_documented_response_below_500(
    case: Case[Any], server_url: str, patient: Patient
) -> None:
    headers = build_auth_headers(patient)
    httpx.delete(f"{server_url}/backup", headers=headers, trust_env=False).raise_for_status()
    case.headers.clear()

    case.call_and_validate(server_url, headers=headers | {"If-None-Match": "*"}, checks=CHECKS)
