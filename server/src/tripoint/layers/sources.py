"""The catalogue of map sources."""

from datetime import timedelta
from typing import Any

from tripoint.layers.aircraft.queries import AIRCRAFT_LIFETIME
from tripoint.layers.aircraft.source import AircraftSource
from tripoint.layers.conflict_zones import build_conflict_zones
from tripoint.layers.cyber_threats import count_botnet_servers, count_networks
from tripoint.layers.definitions import LayerId
from tripoint.layers.parsers import (
    adsb,
    arcgis,
    blocklists,
    eia,
    eonet,
    gdacs,
    gem,
    nifc,
    nws,
    overpass,
    ucdp,
    usgs,
    wikidata,
)
from tripoint.layers.schemas import SourceCredit
from tripoint.layers.segments import merge_segments
from tripoint.layers.source import LayerSource, SnapshotSource
from tripoint.layers.weather_alerts import WeatherAlertSource

MEBIBYTE = 1024 * 1024
PUBLIC_DOMAIN = "Public domain"

SOURCES: list[LayerSource[Any]] = [
    SnapshotSource(
        id="ucdp-candidate",
        layer_ids=[LayerId.CONFLICT_ZONES],
        credit=SourceCredit(
            name="UCDP Candidate Events", url="https://ucdp.uu.se/downloads/", license="CC BY 4.0"
        ),
        url="https://ucdp.uu.se/downloads/candidateged/",
        poll_interval=timedelta(days=1),
        stale_after=timedelta(days=75),
        timeout_seconds=60,
        download_documents=ucdp.download_releases,
        parse_document=ucdp.parse_conflict_events,
        build_features=build_conflict_zones,
    ),
    SnapshotSource(
        id="usgs-earthquakes",
        layer_ids=[LayerId.EARTHQUAKES],
        credit=SourceCredit(name="USGS", url="https://earthquake.usgs.gov/", license=PUBLIC_DOMAIN),
        url="https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_week.geojson",
        poll_interval=timedelta(minutes=2),
        stale_after=timedelta(hours=12),
        parse_document=usgs.parse_earthquakes,
        build_features=list,
    ),
    SnapshotSource(
        id="nifc-wfigs",
        layer_ids=[LayerId.WILDFIRES],
        credit=SourceCredit(name="NIFC", url="https://www.nifc.gov/", license=PUBLIC_DOMAIN),
        url="https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services/"
        f"WFIGS_Incident_Locations_Current/{arcgis.QUERY_PATH}&orderByFields=UniqueFireIdentifier",
        poll_interval=timedelta(minutes=10),
        stale_after=timedelta(days=7),
        download_documents=arcgis.download_pages,
        parse_document=nifc.parse_wildfires,
        build_features=list,
    ),
    SnapshotSource(
        id="gdacs-rss",
        layer_ids=[LayerId.WILDFIRES, LayerId.STORMS, LayerId.VOLCANOES, LayerId.FLOODS],
        credit=SourceCredit(name="GDACS", url="https://www.gdacs.org/", license="CC BY 4.0"),
        url="https://www.gdacs.org/xml/rss.xml",
        poll_interval=timedelta(minutes=10),
        stale_after=timedelta(days=3),
        parse_document=gdacs.parse_hazards,
        build_features=list,
    ),
    SnapshotSource(
        id="nasa-eonet",
        layer_ids=[LayerId.STORMS, LayerId.VOLCANOES],
        credit=SourceCredit(
            name="NASA EONET", url="https://eonet.gsfc.nasa.gov/", license="Open data"
        ),
        url="https://eonet.gsfc.nasa.gov/api/v3/events",
        poll_interval=timedelta(minutes=30),
        download_documents=eonet.download_events,
        parse_document=eonet.parse_events,
        build_features=list,
    ),
    WeatherAlertSource(
        id="nws-alerts",
        layer_ids=[LayerId.US_WEATHER_ALERTS],
        credit=SourceCredit(
            name="National Weather Service", url="https://www.weather.gov/", license=PUBLIC_DOMAIN
        ),
        url="https://api.weather.gov/alerts/active?status=actual&severity=Extreme,Severe",
        poll_interval=timedelta(minutes=2),
        parse_document=nws.parse_weather_document,
    ),
    AircraftSource(
        id="adsb-lol",
        layer_ids=[LayerId.MILITARY_AIRCRAFT],
        credit=SourceCredit(
            name="adsb.lol contributors", url="https://www.adsb.lol/", license="ODbL 1.0"
        ),
        url="https://api.adsb.lol/v2/mil",
        poll_interval=timedelta(seconds=30),
        stale_after=AIRCRAFT_LIFETIME,
        parse_document=adsb.parse_aircraft,
    ),
    SnapshotSource(
        id="wikidata-sites",
        layer_ids=[LayerId.MILITARY_BASES, LayerId.NUCLEAR_SITES],
        credit=SourceCredit(name="Wikidata", url="https://www.wikidata.org/", license="CC0"),
        url="https://query.wikidata.org/sparql",
        poll_interval=timedelta(days=7),
        timeout_seconds=90,
        max_body_bytes=40 * MEBIBYTE,
        download_documents=wikidata.download_sites,
        parse_document=wikidata.parse_sites,
        build_features=list,
    ),
    SnapshotSource(
        id="osm-cables",
        layer_ids=[LayerId.UNDERSEA_CABLES],
        credit=SourceCredit(
            name="© OpenStreetMap contributors",
            url="https://www.openstreetmap.org/copyright",
            license="ODbL 1.0",
        ),
        url="https://overpass.private.coffee/api/interpreter",
        poll_interval=timedelta(days=90),
        timeout_seconds=200,
        max_body_bytes=40 * MEBIBYTE,
        download_documents=overpass.download_cables,
        parse_document=overpass.parse_cables,
        build_features=merge_segments,
    ),
    SnapshotSource(
        id="eia-pipelines",
        layer_ids=[LayerId.PIPELINES],
        credit=SourceCredit(name="US EIA", url="https://atlas.eia.gov/", license=PUBLIC_DOMAIN),
        url="https://services2.arcgis.com/FiaPA4ga0iQKduv3/arcgis/rest/services/",
        poll_interval=timedelta(days=30),
        timeout_seconds=180,
        download_documents=eia.download_services,
        parse_document=eia.parse_segments,
        build_features=merge_segments,
    ),
    SnapshotSource(
        id="gem-pipelines",
        layer_ids=[LayerId.PIPELINES],
        credit=SourceCredit(
            name="Global Energy Monitor",
            url="https://globalenergymonitor.org/",
            license="CC BY 4.0",
        ),
        url=None,
        poll_interval=timedelta(days=30),
        timeout_seconds=180,
        max_body_bytes=100 * MEBIBYTE,
        parse_document=gem.parse_pipelines,
        build_features=merge_segments,
    ),
    SnapshotSource(
        id="spamhaus-asndrop",
        layer_ids=[LayerId.CYBER_THREATS],
        credit=SourceCredit(
            name="The Spamhaus Project",
            url="https://www.spamhaus.org/drop/terms/",
            license="DROP terms of use",
        ),
        url="https://www.spamhaus.org/drop/asndrop.json",
        poll_interval=timedelta(days=1),
        stale_after=timedelta(days=30),
        parse_document=blocklists.parse_networks,
        build_features=count_networks,
    ),
    SnapshotSource(
        id="feodo-tracker",
        layer_ids=[LayerId.CYBER_THREATS],
        credit=SourceCredit(
            name="abuse.ch Feodo Tracker", url="https://feodotracker.abuse.ch/", license="CC0"
        ),
        url="https://feodotracker.abuse.ch/downloads/ipblocklist.json",
        poll_interval=timedelta(hours=1),
        parse_document=blocklists.parse_botnet_servers,
        build_features=count_botnet_servers,
    ),
]

SOURCES_BY_ID = {source.id: source for source in SOURCES}
