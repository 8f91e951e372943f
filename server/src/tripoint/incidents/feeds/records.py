"""What every dispatch parser returns."""

import json
from collections.abc import Callable, Collection
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, TypeAdapter

from tripoint.incidents.tables import IncidentStatus, IncidentType
from tripoint.ingestion.parsing import ParseError, ParseResult, RawT, parse_records
from tripoint.layers.severity import Severity
from tripoint.layers.values import Text

MAX_CALL_COUNT = 10_000

EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2200, 1, 1, tzinfo=UTC)


def require_plausible_time(time: datetime) -> datetime:
    if not EARLIEST_TIME < time < LATEST_TIME:
        raise ValueError(f"year {time.year} is outside {EARLIEST_TIME.year} to {LATEST_TIME.year}")
    return time


SourceTime = Annotated[AwareDatetime, AfterValidator(require_plausible_time)]
"""Keeps the source's time zone, which `resolve_source_time` needs."""
RequiredText = Annotated[Text, Field(min_length=1)]
UsLatitude = Annotated[float, Field(ge=24, le=50)]
UsLongitude = Annotated[float, Field(ge=-125, le=-66)]

CALL_ID: TypeAdapter[str] = TypeAdapter(RequiredText)


class IncidentRecord(BaseModel):
    external_id: str
    type: IncidentType
    title: str
    severity: Severity
    address: RequiredText
    locality: RequiredText
    started_at: SourceTime
    lat: UsLatitude | None = None
    """None on Seattle's units page. A record without a position only updates an incident."""
    lon: UsLongitude | None = None
    status: IncidentStatus | None = None
    """None if the document does not say."""
    units: list[str] = []
    unit_count: int = 0
    arrived_at: SourceTime | None = None
    closed_at: SourceTime | None = None


@dataclass(frozen=True)
class DispatchResult(ParseResult[IncidentRecord]):
    listed_ids: set[str] = field(default_factory=set)
    """Every call in the document, including the malformed and the excluded ones."""
    excluded_ids: set[str] = field(default_factory=set)
    """Calls whose type is not on the allowlist."""


def load_json_rows(body: bytes, key: str | None = None) -> list[Any]:
    """Return the array that is the whole of `body`, or the value of its `key`."""
    try:
        document = json.loads(body)
    except RecursionError as error:
        raise ParseError("the JSON document is nested too deeply") from error
    rows = document.get(key) if isinstance(document, dict) else document
    if not isinstance(rows, list):
        raise ParseError(f"expected a JSON array at {key or 'the top level'}")
    return rows


def parse_calls(
    raw_calls: Collection[RawT],
    get_call_id: Callable[[RawT], str],
    parse_call: Callable[[str, RawT], IncidentRecord | None],
) -> DispatchResult:
    if len(raw_calls) > MAX_CALL_COUNT:
        raise ParseError(f"the document has {len(raw_calls)} calls; the limit is {MAX_CALL_COUNT}")
    listed_ids: set[str] = set()
    excluded_ids: set[str] = set()

    def parse_listed_call(raw_call: RawT) -> IncidentRecord | None:
        call_id = CALL_ID.validate_python(get_call_id(raw_call))
        listed_ids.add(call_id)
        record = parse_call(call_id, raw_call)
        if record is None:
            excluded_ids.add(call_id)
        return record

    result = parse_records(raw_calls, parse_listed_call)
    return DispatchResult(
        result.records,
        result.errors,
        listed_ids=listed_ids,
        excluded_ids=excluded_ids - {record.external_id for record in result.records},
    )


def resolve_source_time(time: datetime, now: datetime) -> datetime:
    """Return `time` in UTC, and no later than `now`.

    A local time occurs twice when daylight saving ends. A live feed means its latest occurrence.
    """
    first, second = (time.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
    return second if first < second <= now else min(first, now)
