from datetime import timedelta

import pytest

from tests.layers.documents import NOW, build_earthquake, encode_collection
from tripoint.ingestion.tables import SourceState
from tripoint.layers.freshness import Freshness, assess_source, combine_freshness
from tripoint.layers.sources import SOURCES_BY_ID

CURRENT = Freshness(NOW, NOW, is_delayed=False)
DELAYED = Freshness(NOW - timedelta(hours=3), None, is_delayed=True)


@pytest.mark.parametrize(("outage_minutes", "expected"), [(2, False), (7, True)])
async def test_layer_is_delayed_only_after_a_lasting_outage(
    reader, poll_source, clock, outage_minutes, expected
):
    await poll_source("usgs-earthquakes", encode_collection(build_earthquake()))
    clock.advance_time(timedelta(minutes=outage_minutes))

    await poll_source("usgs-earthquakes", b"", status=503)

    assert (await reader.get_layer("earthquakes"))["isDelayed"] is expected


async def test_layer_whose_source_has_only_failed_is_delayed(reader, poll_source):
    await poll_source("usgs-earthquakes", b"", status=503)

    layer = await reader.get_layer("earthquakes")

    assert (layer["isDelayed"], layer["updatedAt"]) == (True, None)


def test_source_that_is_only_imported_is_never_overdue():
    state = SourceState(last_success_at=NOW - timedelta(days=300))

    assert not assess_source(SOURCES_BY_ID["gem-pipelines"], state, NOW).is_delayed


def test_one_delayed_source_gives_the_layer_its_time():
    freshness = combine_freshness([CURRENT, DELAYED], are_redundant=False)

    assert (freshness.is_delayed, freshness.updated_at) == (True, DELAYED.updated_at)


@pytest.mark.parametrize(
    ("sources", "expected"), [([CURRENT, DELAYED], False), ([DELAYED, DELAYED], True), ([], False)]
)
def test_news_is_delayed_only_when_every_feed_is(sources, expected):
    assert combine_freshness(sources, are_redundant=True).is_delayed is expected
