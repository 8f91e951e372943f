"""Whatever an upstream sends, a parser raises ValueError or returns storable records."""

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.layers.documents import NOW, VALID_BODIES
from tests.support.mutations import is_storable, mutate_body
from tripoint.layers.snapshots import build_columns
from tripoint.layers.source import SnapshotSource
from tripoint.layers.sources import SOURCES_BY_ID
from tripoint.layers.weather_alerts import WeatherAlertSource, build_alert_features


def build_rows(source, records):
    if isinstance(source, SnapshotSource):
        return [build_columns(item, NOW, NOW) for item in source.build_features(records)]
    if isinstance(source, WeatherAlertSource):
        return [build_columns(item, NOW, NOW) for item in build_alert_features(records, {})]
    return [record.model_dump() for record in records]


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
