"""Schemathesis sends valid and invalid requests to every operation in openapi.json."""

import asyncio
import os
from datetime import timedelta
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.support.seeding import seed_database
from tests.support.server import serve_on_loopback
from tests.support.sign_in import EMAIL
from tests.support.sources import serve_all_sources
from tests.support.users import create_user

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
EXAMPLE_COUNT = int(os.environ.get("OPENAPI_EXAMPLE_COUNT", "8"))
"""For each operation and caller."""
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]


@pytest.fixture
def settings_overrides(upstream, tmp_path):
    return serve_all_sources(upstream, tmp_path)


@pytest.fixture
async def base_url(app):
    async with serve_on_loopback(app) as address:
        yield f"http://{address}"


@pytest.fixture
async def seeded_ids(context, client, upstream):
    """The id of a stored resource, by the path segment that precedes it."""
    data = await seed_database(context, client, upstream)
    return {
        "stories": data.story_id,
        "briefs": data.brief_id,
        "incidents": data.incident_id,
        "clips": data.clip_id,
        "photos": data.photo_id,
        "features": "earthquakes:us1",
    }


def check_operation(operation, base_url, headers, seeded_ids):
    seeded_id = seeded_ids.get(operation.path.partition("/{id}")[0].rpartition("/")[2])
    cases = st.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=cases, keeps_generated_values=st.booleans())
    def check_case(case, keeps_generated_values):
        if seeded_id and not keeps_generated_values:
            case.path_parameters["id"] = str(seeded_id)
        # The schema describes an email address as any string.
        if isinstance(case.body, dict) and "email" in case.body and not keeps_generated_values:
            case.body["email"] = EMAIL
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("caller", ["free", "premium", "operator"])
async def test_generated_requests_get_documented_responses(
    context, base_url, seeded_ids, operator_headers, caller
):
    premium_duration = timedelta(days=7) if caller == "premium" else None

    for operation in (result.ok() for result in SCHEMA.get_all_operations()):
        # Each operation gets a new user, since some end the session or change the tier.
        user = await create_user(context, premium_duration=premium_duration)
        headers = operator_headers if caller == "operator" else user.headers
        await asyncio.to_thread(check_operation, operation, base_url, headers, seeded_ids)
