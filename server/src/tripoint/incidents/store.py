"""Writes the result of a dispatch feed's poll."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.incidents import lifecycle
from tripoint.incidents.feeds.records import DispatchResult
from tripoint.incidents.locking import lock_incidents
from tripoint.incidents.reports.store import refresh_reports
from tripoint.incidents.retention import delete_incidents
from tripoint.incidents.tables import Incident, IncidentEvent, IncidentStatus
from tripoint.incidents.topics import LAYER_TOPIC, publish_incident_changes
from tripoint.live.changes import publish_change


@dataclass
class Changes:
    incidents: dict[UUID, Incident] = field(default_factory=dict)
    events: list[IncidentEvent] = field(default_factory=list)

    def add_incident(self, incident: Incident, events: list[IncidentEvent], now: datetime) -> None:
        incident.updated_at = now
        self.incidents[incident.id] = incident
        self.events += events


async def store_incidents(
    context: Context,
    session: AsyncSession,
    source_id: str,
    result: DispatchResult,
    *,
    closes_unlisted: bool,
) -> None:
    now = context.services.clock.now()
    await lock_incidents(session)
    incidents = await load_incidents(session, source_id, result)
    # A call that was reclassified, for example as a medical call, must not stay stored.
    withdrawn_ids = [incidents.pop(call_id).id for call_id in result.excluded_ids & set(incidents)]
    changes = apply_records(incidents, source_id, result, now)
    if closes_unlisted and result.is_complete:
        for call_id in incidents.keys() - result.listed_ids:
            incident = incidents[call_id]
            changes.add_incident(incident, [lifecycle.close_incident(incident, now)], now)
    if not changes.incidents and not withdrawn_ids:
        return

    await delete_incidents(context, session, withdrawn_ids)
    session.add_all(changes.incidents.values())
    await session.flush()
    session.add_all(changes.events)
    await refresh_reports(session, list(changes.incidents.values()), now)
    await publish_incident_changes(session, [*changes.incidents, *withdrawn_ids])
    await publish_change(session, LAYER_TOPIC)


async def load_incidents(
    session: AsyncSession, source_id: str, result: DispatchResult
) -> dict[str, Incident]:
    """Return the source's incidents that are active or listed in `result`, by external id."""
    statement = select(Incident).where(
        Incident.source_id == source_id,
        or_(
            Incident.status == IncidentStatus.ACTIVE,
            col(Incident.external_id).in_(result.listed_ids),
        ),
    )
    return {incident.external_id: incident for incident in await session.exec(statement)}


def apply_records(
    incidents: dict[str, Incident], source_id: str, result: DispatchResult, now: datetime
) -> Changes:
    changes = Changes()
    for record in {record.external_id: record for record in result.records}.values():
        incident = incidents.get(record.external_id)
        if incident is None and record.lat is not None:
            changes.add_incident(*lifecycle.create_incident(source_id, record, now), now)
        # A record without a status is from Seattle's call list, which lags its units page.
        elif incident is not None and record.status is not None:
            has_moved = lifecycle.apply_location(incident, record)
            events = lifecycle.apply_record(incident, record, now)
            if has_moved or events:
                changes.add_incident(incident, events, now)
    return changes
