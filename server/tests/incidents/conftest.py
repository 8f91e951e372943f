import pytest

from tests.support.dispatch_feeds import build_page_row
from tests.support.incidents import IncidentDriver
from tripoint.incidents.camera_sources import CALTRANS_DISTRICT_PATHS
from tripoint.incidents.sources import SOURCES


@pytest.fixture
def settings_overrides(upstream):
    source_urls = {source.id: upstream.get_url(f"/{source.id}") for source in SOURCES}
    source_urls["caltrans-cctv"] = upstream.get_url(f"/{CALTRANS_DISTRICT_PATHS[0]}")
    return {
        "source_urls": source_urls,
        "seattle_units_url": upstream.get_url("/seattle-units"),
        "transcription_url": upstream.get_url("/transcriptions"),
    }


@pytest.fixture
def driver(context, client, upstream):
    return IncidentDriver(context, client, upstream)


@pytest.fixture
async def incident_id(driver):
    """An active building fire on Harbor Ave in Seattle, with Engine 10 and Ladder 1."""
    await driver.poll_seattle(build_page_row("E10 L1"))
    return (await driver.get_incident())["id"]
