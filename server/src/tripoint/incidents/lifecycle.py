"""How a source's records change an incident, and the timeline events that result."""

from datetime import datetime

from tripoint.incidents.feeds.records import IncidentRecord, resolve_source_time
from tripoint.incidents.tables import Incident, IncidentEvent, IncidentEventKind, IncidentStatus
from tripoint.layers.severity import Severity, SeverityScale, get_highest_severity

UNIT_COUNT_SCALE = SeverityScale(medium=5, high=10, critical=20)


def create_incident(
    source_id: str, record: IncidentRecord, now: datetime
) -> tuple[Incident, list[IncidentEvent]]:
    started_at = resolve_source_time(record.started_at, now)
    incident = Incident(
        **record.model_dump(
            exclude={"severity", "status", "started_at", "arrived_at", "closed_at"}
        ),
        source_id=source_id,
        severity=compute_severity(record, record.unit_count),
        status=IncidentStatus.ACTIVE,
        started_at=started_at,
        updated_at=now,
        confirmed_at=started_at,
    )
    if record.status is IncidentStatus.CLOSED and record.closed_at is None:
        # It closed at an unknown time before the first poll, so the timeline has no entry for it.
        incident.status = IncidentStatus.CLOSED
    dispatch = build_event(incident, IncidentEventKind.DISPATCHED, started_at)
    dispatch.units, dispatch.unit_count = record.units, record.unit_count
    return incident, [dispatch, *apply_record(incident, record, now)]


def apply_record(incident: Incident, record: IncidentRecord, now: datetime) -> list[IncidentEvent]:
    """Update `incident` from `record`. Applying the same record again returns no events."""
    steps = (apply_call_type, apply_units, apply_severity, apply_arrival, apply_status)
    return [event for apply_step in steps if (event := apply_step(incident, record, now))]


def apply_location(incident: Incident, record: IncidentRecord) -> bool:
    """Return whether `record` corrected the location, which is not a timeline event."""
    if record.lat is None or record.lon is None:
        return False
    location = (record.address, record.locality, record.lat, record.lon)
    has_changed = location != (incident.address, incident.locality, incident.lat, incident.lon)
    incident.address, incident.locality, incident.lat, incident.lon = location
    return has_changed


def apply_call_type(
    incident: Incident, record: IncidentRecord, now: datetime
) -> IncidentEvent | None:
    if record.title == incident.title:
        return None
    incident.type, incident.title = record.type, record.title
    return build_event(incident, IncidentEventKind.RECLASSIFIED, now)


def apply_units(incident: Incident, record: IncidentRecord, now: datetime) -> IncidentEvent | None:
    new_units = [unit for unit in record.units if unit not in incident.units]
    new_unit_count = max(len(new_units), record.unit_count - incident.unit_count)
    if new_unit_count == 0:
        return None
    incident.units = incident.units + new_units
    incident.unit_count += new_unit_count
    event = build_event(incident, IncidentEventKind.UNITS_ASSIGNED, now)
    event.units, event.unit_count = new_units, new_unit_count
    return event


def apply_severity(
    incident: Incident, record: IncidentRecord, now: datetime
) -> IncidentEvent | None:
    severity = compute_severity(record, incident.unit_count)
    if severity is incident.severity:
        return None
    incident.severity = severity
    return build_event(incident, IncidentEventKind.SEVERITY_CHANGED, now)


def apply_arrival(
    incident: Incident, record: IncidentRecord, now: datetime
) -> IncidentEvent | None:
    if record.arrived_at is None or incident.arrived_at is not None:
        return None
    incident.arrived_at = max(resolve_source_time(record.arrived_at, now), incident.started_at)
    return build_event(incident, IncidentEventKind.ARRIVED, incident.arrived_at)


def apply_status(incident: Incident, record: IncidentRecord, now: datetime) -> IncidentEvent | None:
    if record.status is IncidentStatus.ACTIVE:
        incident.confirmed_at = now
    if record.status in (None, incident.status):
        return None
    if record.status is IncidentStatus.ACTIVE:
        incident.status, incident.closed_at = IncidentStatus.ACTIVE, None
        return build_event(incident, IncidentEventKind.REOPENED, now)
    if record.closed_at is None:
        return close_incident(incident, now)
    incident.confirmed_at = max(resolve_source_time(record.closed_at, now), incident.started_at)
    return close_incident(incident, incident.confirmed_at)


def close_incident(incident: Incident, closed_at: datetime) -> IncidentEvent:
    incident.status, incident.closed_at = IncidentStatus.CLOSED, closed_at
    return build_event(incident, IncidentEventKind.CLOSED, closed_at)


def compute_severity(record: IncidentRecord, unit_count: int) -> Severity:
    return get_highest_severity(record.severity, UNIT_COUNT_SCALE.get_severity(unit_count))


def build_event(
    incident: Incident, kind: IncidentEventKind, occurred_at: datetime
) -> IncidentEvent:
    return IncidentEvent(
        incident_id=incident.id,
        kind=kind,
        occurred_at=occurred_at,
        title=incident.title,
        severity=incident.severity,
    )
