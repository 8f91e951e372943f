"""Drives incident ingestion, jobs and uploads through their real entry points."""

from dataclasses import dataclass

import httpx
from sqlmodel import select

from dev.settings import OPERATOR_KEY
from tests.support.dispatch_feeds import build_seattle_call, build_units_page, encode_rows
from tests.support.media import build_audio, build_image
from tests.support.upstream import Upstream
from tripoint.context import Context
from tripoint.incidents.jobs import JOBS
from tripoint.incidents.tables import Incident
from tripoint.ingestion.catalogue import get_enabled_sources
from tripoint.ingestion.polling import poll_due_sources
from tripoint.ingestion.tables import SourceState
from tripoint.job import run_job

OPERATOR_HEADERS = {"X-Operator-Key": OPERATOR_KEY}


@dataclass
class IncidentDriver:
    context: Context
    client: httpx.AsyncClient
    upstream: Upstream

    async def poll_source(self, source_id, body=b"", *, status=200):
        """Advance the clock to the source's next poll, and answer that poll with `body`."""
        self.upstream.set_response(f"/{source_id}", body, status=status)
        clock = self.context.services.clock
        if state := await self.get_source_state(source_id):
            clock.set_time(max(clock.now(), state.next_poll_at))
        sources = [item for item in get_enabled_sources(self.context) if item.id == source_id]
        await poll_due_sources(self.context, sources)

    async def poll_seattle(self, *page_rows, **call_overrides):
        self.upstream.set_response("/seattle-units", build_units_page(*page_rows))
        await self.poll_source("seattle-fire", encode_rows(build_seattle_call(**call_overrides)))

    async def get_source_state(self, source_id):
        async with self.context.begin_transaction() as session:
            return await session.get(SourceState, source_id)

    async def run_jobs(self, *names):
        for name in names:
            await run_job(self.context, next(job for job in JOBS if job.name == name))

    async def list_rows(self, table):
        async with self.context.begin_transaction() as session:
            return list(await session.exec(select(table)))

    def list_files(self):
        return list(self.context.settings.media_directory.glob("*/*"))

    async def get_incident(self, user=None):
        """Return the API's response for the only stored incident."""
        [incident] = await self.list_rows(Incident)
        response = await self.client.get(f"/incidents/{incident.id}", headers=user and user.headers)
        return response.raise_for_status().json()

    async def upload_clip(self, incident_id, audio=None, **fields):
        files = {"audio": build_audio() if audio is None else audio}
        url = f"/operator/incidents/{incident_id}/clips"
        return await self.client.post(url, files=files, data=fields, headers=OPERATOR_HEADERS)

    async def upload_photo(self, incident_id, photo=None, **fields):
        files = {"photo": build_image() if photo is None else photo}
        url = f"/operator/incidents/{incident_id}/photos"
        return await self.client.post(url, files=files, data=fields, headers=OPERATOR_HEADERS)
