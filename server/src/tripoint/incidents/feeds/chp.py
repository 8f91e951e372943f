"""The California Highway Patrol's XML feed.

`IncidentDetail` and `LocationDesc` hold names and licence plates, so they are never read.
"""

import io
from dataclasses import asdict, replace
from datetime import datetime

from lxml import etree

from tripoint.incidents.addresses import format_address, format_name, round_coordinate
from tripoint.incidents.agencies import PACIFIC_TIME
from tripoint.incidents.feeds.call_types import CHP_CALL_TYPES, find_call_type
from tripoint.incidents.feeds.records import DispatchResult, IncidentRecord, parse_calls
from tripoint.incidents.tables import IncidentStatus
from tripoint.ingestion.parsing import ParseError

MICRODEGREES_PER_DEGREE = 1_000_000
CENTER_CODE_LENGTH = 2


def parse_logs(body: bytes) -> DispatchResult:
    logs, is_complete = read_logs(body)
    # The Freeway Service Patrol's tow trucks log a duplicate of the officers' incident.
    officer_logs = [log for log in logs if "FSP" not in log.get("ID", "")]
    result = parse_calls(officer_logs, lambda log: log.attrib["ID"], parse_log)
    # California is never without a log, so an empty document is a fault of the feed.
    return replace(result, is_complete=is_complete and bool(logs))


def read_logs(body: bytes) -> tuple[list[etree._Element], bool]:
    """Return the complete Log elements, and whether the document was well-formed to its end."""
    events = etree.iterparse(io.BytesIO(body), events=("start", "end"), resolve_entities=False)
    logs = []
    try:
        _, root = next(events)
        if root.tag != "State" or root.getroottree().docinfo.doctype:
            raise ParseError("expected a State root element without a DOCTYPE")
        for event, element in events:
            if event == "end" and element.tag == "Log":
                logs.append(element)
    except etree.XMLSyntaxError as error:
        if not logs:
            raise ParseError(f"malformed XML at line {error.lineno}") from error
        return logs, False
    return logs, True


def parse_log(call_id: str, log: etree._Element) -> IncidentRecord | None:
    call_type = find_call_type(CHP_CALL_TYPES, get_value(log, "LogType").partition("-")[0])
    if call_type is None:
        return None
    address = get_value(log, "Location")
    north, west = (int(part) for part in get_value(log, "LATLON").split(":"))
    return IncidentRecord(
        **asdict(call_type),
        external_id=call_id,
        address=format_address(address),
        locality=format_locality(get_value(log, "Area")),
        started_at=parse_time(get_value(log, "LogTime")),
        lat=round_coordinate(north / MICRODEGREES_PER_DEGREE, address),
        lon=round_coordinate(-west / MICRODEGREES_PER_DEGREE, address),
        status=IncidentStatus.ACTIVE,
        unit_count=len(list_unit_times(log, "Unit Assigned")),
        arrived_at=min(list_unit_times(log, "Unit At Scene"), default=None),
    )


def list_unit_times(log: etree._Element, unit_status: str) -> list[datetime]:
    return [
        parse_time(get_value(entry, "UnitTime"))
        for entry in log.iterfind("LogDetails/units")
        if get_value(entry, "UnitDetail") == unit_status
    ]


def format_locality(area: str) -> str:
    return f"{format_name(area)} area, CA" if len(area) > CENTER_CODE_LENGTH else "California"


def get_value(element: etree._Element, tag: str) -> str:
    return element.findtext(tag, "").strip().strip('"')


def parse_time(text: str) -> datetime:
    return datetime.strptime(text, "%b %d %Y %I:%M%p").replace(tzinfo=PACIFIC_TIME)
