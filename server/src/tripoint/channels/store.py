"""Reads and writes the stored channels."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.channels.catalogue import CatalogueEntry
from tripoint.channels.health import StreamHealth
from tripoint.channels.tables import Channel
from tripoint.live.changes import publish_change

CHANNELS_TOPIC = "channels"


async def load_channels(session: AsyncSession) -> Sequence[Channel]:
    return (await session.exec(select(Channel).order_by(col(Channel.catalogue_index)))).all()


async def store_catalogue(session: AsyncSession, entries: Sequence[CatalogueEntry]) -> None:
    """Make the stored channels equal `entries`. A channel keeps its health while its URL stays."""
    unmatched_channels = {channel.id: channel for channel in await load_channels(session)}
    for index, entry in enumerate(entries):
        values = asdict(entry) | {"catalogue_index": index}
        channel = unmatched_channels.pop(entry.id, None)
        if channel is None:
            session.add(Channel.model_validate(values))
        elif channel.stream_url == entry.stream_url:
            channel.sqlmodel_update(values)
        else:
            channel.sqlmodel_update(values | asdict(StreamHealth()))
    for channel in unmatched_channels.values():
        await session.delete(channel)
    if session.new or session.deleted or any(map(session.is_modified, session.dirty)):
        await publish_change(session, CHANNELS_TOPIC)


async def store_health(session: AsyncSession, health_by_id: Mapping[str, StreamHealth]) -> None:
    previous_states = {
        channel.id: (channel.active, channel.is_live) for channel in await load_channels(session)
    }
    states = {key: (health.active, health.is_live) for key, health in health_by_id.items()}
    rows = [asdict(health) | {"id": key} for key, health in health_by_id.items()]
    await session.exec(update(Channel), params=rows)
    if states != previous_states:
        await publish_change(session, CHANNELS_TOPIC)


def get_health(channel: Channel) -> StreamHealth:
    return StreamHealth(
        active=channel.active,
        is_live=channel.is_live,
        failure_count=channel.failure_count,
        playlist_digest=channel.playlist_digest,
        playlist_changed_at=channel.playlist_changed_at,
    )
