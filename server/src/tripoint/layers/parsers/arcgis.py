"""Pages of an ArcGIS feature query in GeoJSON format."""

import asyncio
import json
from collections.abc import Callable
from dataclasses import replace

from tripoint.context import Context
from tripoint.ingestion.fetcher import FetchRequest, Validators
from tripoint.ingestion.parsing import ParseError, ParseResult, RecordT
from tripoint.ingestion.source import Source
from tripoint.layers.parsers.documents import JsonObject, parse_array
from tripoint.layers.source import join_results

QUERY_PATH = "FeatureServer/0/query?where=1%3D1&outFields=*&outSR=4326&f=geojson"
MAX_PAGE_COUNT = 50


def parse_page(
    body: bytes, parse_record: Callable[[JsonObject], RecordT | None]
) -> ParseResult[RecordT]:
    document = json.loads(body)
    # ArcGIS reports errors with status 200.
    if "error" in document:
        raise ParseError(f"ArcGIS error: {document['error']!a:.200}")
    has_more_pages = (document.get("properties") or document).get("exceededTransferLimit")
    return replace(parse_array(document["features"], parse_record), is_complete=not has_more_pages)


async def download_pages(
    source: Source[RecordT], context: Context, request: FetchRequest
) -> ParseResult[RecordT]:
    pages = []
    offset = 0
    for _ in range(MAX_PAGE_COUNT):
        response = await context.fetcher.fetch(
            replace(request, query={"resultOffset": str(offset)}, validators=Validators())
        )
        pages.append(await asyncio.to_thread(source.parse_body, response.body))
        if pages[-1].is_complete:
            break
        offset += await asyncio.to_thread(count_page_features, response.body)
    return replace(join_results(pages), is_complete=pages[-1].is_complete)


def count_page_features(body: bytes) -> int:
    return len(json.loads(body)["features"])
