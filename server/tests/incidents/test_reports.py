import asyncio
from dataclasses import replace

import pytest

from tests.support.dispatch_feeds import build_page_row

JOB = "generate-incident-reports"


class RestatingGenerator:
    """Restates the last fact. It answers only while `is_released` is set."""

    def __init__(self):
        self.requests = []
        self.output = None
        self.has_started = asyncio.Event()
        self.is_released = asyncio.Event()
        self.is_released.set()

    async def generate_fields(self, request):
        self.requests.append(request)
        self.has_started.set()
        await self.is_released.wait()
        return {"report": self.output or f"{request.facts[-1]} [{len(request.facts)}]"}


@pytest.fixture
def generator():
    return RestatingGenerator()


@pytest.fixture
def services(services, generator):
    return replace(services, text_generator=generator)


async def test_the_compiled_report_states_the_call_the_response_and_the_status(driver, incident_id):
    await driver.poll_seattle(build_page_row("E10 E5 L1 B2", status="closed"))

    assert (await driver.get_incident())["report"] == (
        "A fire in a building was reported in the 1200 block of Harbor Ave SW at 3:50 AM local"
        " time. The response grew from 2 to 4 units: 2 engines, 1 ladder truck and 1 chief."
        " The Seattle Fire Department listed it as closed at 4:01 AM."
    )


async def test_neither_a_poll_nor_a_request_calls_the_generator(driver, generator, incident_id):
    incident = await driver.get_incident()

    assert (incident["reportOrigin"], generator.requests) == ("compiled", [])


async def test_the_job_stores_the_models_text_without_citations(driver, generator, incident_id):
    generator.output = "Crews are at a fire on Harbor Ave [1]."

    await driver.run_jobs(JOB)

    incident = await driver.get_incident()
    assert incident["report"] == "Crews are at a fire on Harbor Ave."
    assert incident["reportOrigin"] == "model"


async def test_rejected_output_leaves_the_compiled_report(driver, generator, incident_id):
    generator.output = "The fire injured 14 people [1]."

    await driver.run_jobs(JOB)

    assert (await driver.get_incident())["reportOrigin"] == "compiled"


@pytest.mark.parametrize(("units", "expected_request_count"), [("E10 L1", 1), ("E10 L1 B2", 2)])
async def test_a_report_is_rewritten_only_when_its_facts_change(
    driver, generator, incident_id, units, expected_request_count
):
    await driver.run_jobs(JOB)

    await driver.poll_seattle(build_page_row(units))
    await driver.run_jobs(JOB)

    assert len(generator.requests) == expected_request_count


async def test_a_poll_during_generation_proceeds_and_supersedes_it(driver, generator, incident_id):
    generator.is_released.clear()
    job = asyncio.create_task(driver.run_jobs(JOB))
    await generator.has_started.wait()

    await driver.poll_seattle(build_page_row(status="closed"))
    generator.is_released.set()
    await job

    assert "listed it as closed" in (await driver.get_incident())["report"]


async def test_only_the_premium_report_draws_on_transcripts(driver, incident_id, premium_user):
    await driver.upload_clip(incident_id, transcript="Smoke on the north side.")

    await driver.run_jobs(JOB)

    assert "north side" in (await driver.get_incident(premium_user))["report"]
    assert "north side" not in (await driver.get_incident())["report"]


async def test_removing_a_clip_removes_it_from_the_report(
    driver, client, incident_id, premium_user, operator_headers
):
    clip = (await driver.upload_clip(incident_id, transcript="Smoke on the north side.")).json()
    await driver.run_jobs(JOB)

    await client.delete(f"/operator/clips/{clip['id']}", headers=operator_headers)

    assert "north side" not in (await driver.get_incident(premium_user))["report"]
