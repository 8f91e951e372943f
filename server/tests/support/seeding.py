"""Fills every subject with data, for the tests that call every route."""

from dataclasses import dataclass
from uuid import UUID

from tests.support.briefs import create_period_stories, generate_briefs
from tests.support.incidents import IncidentDriver
from tests.support.sources import VALID_BODIES, poll_sources
from tripoint.incidents.tables import Incident
from tripoint.job import run_job
from tripoint.worker import JOBS_BY_NAME


@dataclass(frozen=True)
class SeededData:
    story_id: UUID
    brief_id: UUID
    incident_id: UUID
    clip_id: str
    photo_id: str
    media_url: str


async def seed_database(context, client, upstream):
    """The settings of `context` must come from `serve_all_sources`."""
    await poll_sources(context, VALID_BODIES)
    stories = await create_period_stories(context)
    briefs = await generate_briefs(context)
    for name in ("generate-analyses", "check-channels"):
        await run_job(context, JOBS_BY_NAME[name])
    driver = IncidentDriver(context, client, upstream)
    incident, *_ = await driver.list_rows(Incident)
    clip = (await driver.upload_clip(incident.id, transcript="Engine 10 on scene")).json()
    photo = (await driver.upload_photo(incident.id)).json()
    return SeededData(
        story_id=stories[0].id,
        brief_id=briefs["europe"].id,
        incident_id=incident.id,
        clip_id=clip["id"],
        photo_id=photo["id"],
        media_url=clip["audioUrl"],
    )
