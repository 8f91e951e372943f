from typing import Any

from tripoint.incidents.camera_sources import CALTRANS_DISTRICT_PATHS, CaltransSource, CameraSource
from tripoint.incidents.dispatch_sources import DispatchSource, SeattleSource
from tripoint.incidents.feeds import austin, cameras, chp, seattle
from tripoint.ingestion.source import Source

AUSTIN_DATA_URL = "https://data.austintexas.gov/resource"
AUSTIN_QUERY = "$order=published_date%20DESC&$limit=500"

SOURCES: list[Source[Any]] = [
    SeattleSource(
        id="seattle-fire",
        url="https://data.seattle.gov/resource/kzjm-xkqj.json?$order=datetime%20DESC&$limit=200",
        parse_feed=seattle.parse_call_list,
    ),
    DispatchSource(
        id="austin-fire",
        url=f"{AUSTIN_DATA_URL}/wpu4-x69d.json?{AUSTIN_QUERY}",
        parse_feed=austin.parse_reports,
    ),
    DispatchSource(
        id="austin-traffic",
        url=f"{AUSTIN_DATA_URL}/dx9v-zd7x.json?{AUSTIN_QUERY}",
        parse_feed=austin.parse_reports,
    ),
    DispatchSource(
        id="chp",
        url="https://media.chp.ca.gov/sa_xml/sa.xml",
        parse_feed=chp.parse_logs,
        closes_unlisted=True,
    ),
    CaltransSource(
        id="caltrans-cctv",
        url=f"https://cwwp2.dot.ca.gov/data/{CALTRANS_DISTRICT_PATHS[0]}",
        parse_cameras=cameras.parse_caltrans_cameras,
        credit="Caltrans",
        image_host="cwwp2.dot.ca.gov",
    ),
    CameraSource(
        id="austin-cameras",
        url=f"{AUSTIN_DATA_URL}/b4k4-adkb.json?$where=camera_status='TURNED_ON'&$limit=5000",
        parse_cameras=cameras.parse_austin_cameras,
        credit="City of Austin",
        image_host="cctv.austinmobility.io",
    ),
]
