"""Austin's fire and traffic feeds, which share one format."""

from dataclasses import asdict
from typing import Any

from tripoint.incidents.addresses import format_address, round_coordinate
from tripoint.incidents.feeds.call_types import AUSTIN_CALL_TYPES, find_call_type
from tripoint.incidents.feeds.records import (
    DispatchResult,
    IncidentRecord,
    load_json_rows,
    parse_calls,
)
from tripoint.incidents.tables import IncidentStatus

STATUSES = {"ACTIVE": IncidentStatus.ACTIVE, "ARCHIVED": IncidentStatus.CLOSED}


def parse_reports(body: bytes) -> DispatchResult:
    rows = load_json_rows(body)
    return parse_calls(rows, lambda row: row["traffic_report_id"], parse_report)


def parse_report(call_id: str, row: dict[str, Any]) -> IncidentRecord | None:
    call_type = find_call_type(AUSTIN_CALL_TYPES, row["issue_reported"].partition("-")[0])
    if call_type is None:
        return None
    status = STATUSES.get(row.get("traffic_report_status", ""))
    is_closed = status is IncidentStatus.CLOSED
    return IncidentRecord(
        **asdict(call_type),
        external_id=call_id,
        address=format_address(row["address"]),
        locality="Austin, TX",
        started_at=row["published_date"],
        lat=round_coordinate(float(row["latitude"]), row["address"]),
        lon=round_coordinate(float(row["longitude"]), row["address"]),
        status=status,
        closed_at=row.get("traffic_report_status_date_time") if is_closed else None,
    )
