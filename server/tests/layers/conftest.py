from dataclasses import replace

import pytest
from sqlmodel import update

from tripoint.ingestion.polling import import_records, poll_due_sources
from tripoint.ingestion.tables import SourceState
from tripoint.layers.sources import SOURCES_BY_ID


@pytest.fixture
def poll_source(context, upstream, clock):
    """Poll a source at `/<source id>` on the loopback upstream, which answers with `body`."""

    async def poll_source(source_id, body=None, *, status=200):
        if body is not None:
            upstream.set_response(f"/{source_id}", body, status=status)
        async with context.begin_transaction() as session:
            await session.exec(update(SourceState).values(next_poll_at=clock.now()))
        source = replace(SOURCES_BY_ID[source_id], url=upstream.get_url(f"/{source_id}"))
        await poll_due_sources(context, [source])

    return poll_source


@pytest.fixture
def import_file(context):
    async def import_file(source_id, body):
        source = SOURCES_BY_ID[source_id]
        await import_records(context, source, source.parse_body(body))

    return import_file


class MapReader:
    """Reads the map routes as a Premium user."""

    def __init__(self, client, headers):
        self._client = client
        self._headers = headers

    async def get_layer(self, layer_id):
        layers = (await self._get_json("/layers"))["items"]
        return next(layer for layer in layers if layer["id"] == layer_id)

    async def list_features(self, layer_id):
        return (await self._get_json(f"/features?layers={layer_id}"))["features"]

    async def list_titles(self, layer_id):
        return [item["properties"]["title"] for item in await self.list_features(layer_id)]

    async def get_feature(self, feature_id):
        return await self._get_json(f"/features/{feature_id}")

    async def get_only_feature(self, layer_id):
        [feature] = await self.list_features(layer_id)
        return await self.get_feature(feature["properties"]["id"])

    async def list_aircraft(self, bbox="-180,-90,180,90"):
        return (await self._get_json(f"/aircraft?bbox={bbox}"))["items"]

    async def _get_json(self, path):
        response = await self._client.get(path, headers=self._headers)
        return response.raise_for_status().json()


@pytest.fixture
def reader(client, premium_user):
    return MapReader(client, premium_user.headers)
