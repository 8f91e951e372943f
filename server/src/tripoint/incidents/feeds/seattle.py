"""Seattle Fire: a call list with positions, and a web page with units and status."""

from collections import defaultdict
from dataclasses import asdict
from datetime import datetime
from typing import Any, NamedTuple

from lxml import etree

from tripoint.incidents.addresses import format_address, round_coordinate
from tripoint.incidents.agencies import PACIFIC_TIME
from tripoint.incidents.feeds.call_types import SEATTLE_CALL_TYPES, find_call_type
from tripoint.incidents.feeds.records import (
    DispatchResult,
    IncidentRecord,
    load_json_rows,
    parse_calls,
)
from tripoint.incidents.tables import IncidentStatus
from tripoint.incidents.units import parse_unit_codes
from tripoint.ingestion.parsing import ParseError

LOCALITY = "Seattle, WA"


class PageRow(NamedTuple):
    status: str
    time: str
    call_id: str
    level: str
    unit_codes: str
    address: str
    call_type: str


def parse_call_list(body: bytes) -> DispatchResult:
    return parse_calls(load_json_rows(body), lambda row: row["incident_number"], parse_call)


def parse_call(call_id: str, row: dict[str, Any]) -> IncidentRecord | None:
    call_type = find_call_type(SEATTLE_CALL_TYPES, row["type"])
    if call_type is None:
        return None
    return IncidentRecord(
        **asdict(call_type),
        external_id=call_id,
        address=format_address(row["address"]),
        locality=LOCALITY,
        started_at=datetime.fromisoformat(row["datetime"]).replace(tzinfo=PACIFIC_TIME),
        lat=round_coordinate(float(row["latitude"]), row["address"]),
        lon=round_coordinate(float(row["longitude"]), row["address"]),
    )


def parse_units_page(body: bytes) -> DispatchResult:
    document = etree.HTML(body) if b"Incident #" in body else None
    if document is None:
        raise ParseError("the units page has no 'Incident #' column")
    # The active row of an incident may be in the part of a page that was cut off.
    is_complete = b"</html>" in body.lower()
    rows_by_call_id = defaultdict(list)
    for element in document.iterfind(".//tr[@id]"):
        cells = element.findall("td")
        if len(cells) == len(PageRow._fields) - 1:
            texts = ("".join(cell.itertext()).strip() for cell in cells)
            row = PageRow(cells[0].get("class", ""), *texts)
            rows_by_call_id[row.call_id].append(row)
    return parse_calls(
        rows_by_call_id.values(),
        lambda rows: rows[0].call_id,
        lambda call_id, rows: parse_page_rows(call_id, rows, is_complete=is_complete),
    )


def parse_page_rows(
    call_id: str, rows: list[PageRow], *, is_complete: bool
) -> IncidentRecord | None:
    newest_row = rows[0]
    call_type = find_call_type(SEATTLE_CALL_TYPES, newest_row.call_type)
    if call_type is None:
        return None
    units = parse_unit_codes(code for row in rows for code in row.unit_codes.split())
    is_closed = all(row.status == "closed" for row in rows)
    status = IncidentStatus.CLOSED if is_closed else IncidentStatus.ACTIVE
    return IncidentRecord(
        **asdict(call_type),
        external_id=call_id,
        address=format_address(newest_row.address),
        locality=LOCALITY,
        started_at=parse_page_time(newest_row.time),
        status=status if is_complete else None,
        units=units,
        unit_count=len(units),
    )


def parse_page_time(text: str) -> datetime:
    return datetime.strptime(text, "%m/%d/%Y %I:%M:%S %p").replace(tzinfo=PACIFIC_TIME)


def join_units_page(calls: DispatchResult, page: DispatchResult) -> DispatchResult:
    """Take positions from `calls` and everything else from `page`, which is minutes ahead."""
    records = {record.external_id: record for record in calls.records}
    for record in page.records:
        call = records.get(record.external_id, record)
        records[record.external_id] = record.model_copy(update={"lat": call.lat, "lon": call.lon})
    return DispatchResult(
        [record for call_id, record in records.items() if call_id not in page.excluded_ids],
        calls.errors + page.errors,
        listed_ids=calls.listed_ids | page.listed_ids,
        excluded_ids=(calls.excluded_ids - page.listed_ids) | page.excluded_ids,
    )
