"""Whatever an upstream sends, a parser raises ValueError or returns storable records."""

import math
import re

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.layers import documents
from tests.layers.documents import NOW, encode_collection, encode_json
from tripoint.layers.snapshots import build_columns
from tripoint.layers.source import SnapshotSource
from tripoint.layers.sources import SOURCES_BY_ID
from tripoint.layers.weather_alerts import WeatherAlertSource, build_alert_features

VALID_BODIES = {
    "adsb-lol": documents.encode_aircraft(documents.build_aircraft()),
    "eia-pipelines": encode_collection(
        documents.build_crude_segment(),
        documents.build_gas_segment(),
        documents.build_gas_segment(route=((-91, 30), (-84, 33))),
    ),
    "feodo-tracker": encode_json([documents.build_botnet_server()]),
    "gdacs-rss": documents.encode_gdacs_feed(
        *map(documents.build_gdacs_item, ["TC", "VO", "FL", "WF"])
    ),
    "gem-pipelines": encode_collection(documents.build_gem_pipeline()),
    "nasa-eonet": documents.encode_eonet_events(
        documents.build_eonet_event(), documents.build_eonet_event("Etna, Italy", "volcanoes")
    ),
    "nifc-wfigs": encode_collection(documents.build_wildfire()),
    "nws-alerts": encode_collection(documents.build_alert()),
    "osm-cables": encode_json({"elements": [documents.build_cable()]}),
    "spamhaus-asndrop": documents.encode_networks("NL", "US"),
    "ucdp-candidate": documents.encode_conflict_events(documents.build_conflict_event(1, best=30)),
    "usgs-earthquakes": encode_collection(documents.build_earthquake()),
    "wikidata-sites": documents.encode_sites(documents.build_nuclear_site()),
}

TOKEN_PATTERN = re.compile(rb'("[^"]*"|[\w.+-]+)')
REPLACEMENTS = [
    *(b"", b"null", b"true", b"[]", b"{}", b"[[]]", b'""', b'" "', b'"text"', b"\x00", b"\xff"),
    *(b"0", b"-1", b"180", b"-180", b"90", b"1e308", b"1e999", b"NaN", b"9" * 400, b'"nan"'),
    *(rb'"\u0000"', rb'"\ud800"', b'"0001-01-01T00:00:00+14:00"', b'"9999-12-31"', b"[" * 2000),
    b'"%s"' % (b"x" * 5000),
]


@st.composite
def mutate_body(draw, body):
    """Replace up to three tokens of `body`, and sometimes truncate it."""
    parts = TOKEN_PATTERN.split(body)
    token_indexes = st.sampled_from(range(1, len(parts), 2))
    for index in draw(st.lists(token_indexes, min_size=1, max_size=3)):
        parts[index] = draw(st.sampled_from(REPLACEMENTS))
    is_truncated = draw(st.integers(0, 9)) == 9
    return b"".join(parts[: draw(token_indexes)] if is_truncated else parts)


def build_rows(source, records):
    if isinstance(source, SnapshotSource):
        return [build_columns(item, NOW, NOW) for item in source.build_features(records)]
    if isinstance(source, WeatherAlertSource):
        return [build_columns(item, NOW, NOW) for item in build_alert_features(records, {})]
    return [record.model_dump() for record in records]


def is_storable(value):
    match value:
        case dict():
            return all(map(is_storable, value.values()))
        case list() | tuple():
            return all(map(is_storable, value))
        case str():
            return not re.search(r"[\x00\ud800-\udfff]", value)
        case float():
            return math.isfinite(value)
    return True


@pytest.mark.parametrize("source_id", SOURCES_BY_ID)
def test_unmutated_document_gives_rows(source_id):
    source = SOURCES_BY_ID[source_id]

    result = source.parse_body(VALID_BODIES[source_id])

    assert result.errors == []
    assert build_rows(source, result.records)


@pytest.mark.parametrize("source_id", SOURCES_BY_ID)
@seed(17)
@settings(max_examples=150, deadline=None, database=None)
@given(data=st.data())
def test_mutated_document_is_rejected_or_storable(source_id, data):
    source = SOURCES_BY_ID[source_id]
    body = data.draw(mutate_body(VALID_BODIES[source_id]))

    try:
        records = source.parse_body(body).records
    except ValueError:
        records = []

    assert is_storable(build_rows(source, records))
