from collections.abc import Iterable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.layers.definitions import LayerId, get_layer_topic
from tripoint.live.changes import publish_changes

LAYER_TOPIC = get_layer_topic(LayerId.US_INCIDENTS)


def get_incident_topic(incident_id: UUID) -> str:
    return f"incident:{incident_id}"


async def publish_incident_changes(session: AsyncSession, incident_ids: Iterable[UUID]) -> None:
    await publish_changes(session, [get_incident_topic(item) for item in incident_ids])
