"""Violent events from the monthly releases of the UCDP Candidate Events Dataset."""

import csv
import io
import re
from dataclasses import replace
from datetime import datetime
from http import HTTPStatus

from tripoint.context import Context
from tripoint.geography.geometry import Position
from tripoint.ingestion.fetcher import FetchError, FetchRequest
from tripoint.ingestion.parsing import ParseError, ParseResult, parse_records
from tripoint.ingestion.source import Source
from tripoint.layers.records import LayerRecord
from tripoint.layers.source import fetch_documents, join_results
from tripoint.layers.values import Count, RequiredText, Text, Timestamp

RELEASE_COUNT = 3
SEARCHED_MONTH_COUNT = 8
PROVINCE_PRECISION = 4
"""The coarsest `where_prec` that locates an event well enough to draw."""
UNNAMED_PARTY_PATTERN = re.compile(r"XXX\d*|Civilians|")


class ConflictEvent(LayerRecord):
    id: int
    position: Position
    started_at: Timestamp
    updated_at: Timestamp
    country: RequiredText
    province: Text
    parties: list[Text]
    death_count: Count
    civilian_death_count: Count


async def download_releases(
    source: Source[ConflictEvent], context: Context, request: FetchRequest
) -> ParseResult[ConflictEvent]:
    """Join the latest releases, oldest first. A month that is not published yet is a 404."""
    releases: list[ParseResult[ConflictEvent]] = []
    for url in list_release_urls(request.url, context.services.clock.now()):
        try:
            releases.append(await fetch_documents(source, context, [replace(request, url=url)]))
        except FetchError as error:
            if error.status != HTTPStatus.NOT_FOUND:
                raise
        if len(releases) == RELEASE_COUNT:
            break
    if not releases:
        raise FetchError(f"no release of the last {SEARCHED_MONTH_COUNT} months was found")
    return join_results(reversed(releases))


def list_release_urls(base_url: str, now: datetime) -> list[str]:
    """Return the URLs of past months, newest first, unless `base_url` names one file."""
    if base_url.endswith(".csv"):
        return [base_url]
    month_index = now.year * 12 + now.month - 1
    months = (divmod(month_index - offset, 12) for offset in range(1, SEARCHED_MONTH_COUNT + 1))
    return [
        f"{base_url.rstrip('/')}/GEDEvent_v{year % 100}_0_{month + 1}.csv" for year, month in months
    ]


def parse_conflict_events(body: bytes) -> ParseResult[ConflictEvent]:
    try:
        rows = list(csv.DictReader(io.StringIO(body.decode("utf-8-sig"), newline=""), strict=True))
    except csv.Error as error:
        raise ParseError(f"malformed CSV: {error}") from error
    if not rows or None in rows[-1].values():
        raise ParseError("the CSV is empty or truncated")
    return parse_records(rows, parse_conflict_event)


def parse_conflict_event(row: dict[str, str]) -> ConflictEvent | None:
    if int(row["where_prec"]) > PROVINCE_PRECISION:
        return None
    sides = (row["side_a"], row["side_b"])
    return ConflictEvent(
        id=row["id"],
        position=(row["longitude"], row["latitude"]),
        started_at=row["date_start"],
        updated_at=row["date_end"],
        country=remove_former_name(row["country"]),
        province=row["adm_1"],
        parties=[
            remove_former_name(side) for side in sides if not UNNAMED_PARTY_PATTERN.fullmatch(side)
        ],
        death_count=row["best"],
        civilian_death_count=row.get("deaths_civilians") or 0,
    )


def remove_former_name(name: str) -> str:
    """Turn `DR Congo (Zaire)` into `DR Congo`."""
    return name.partition(" (")[0]
