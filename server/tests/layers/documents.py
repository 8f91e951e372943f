"""Builders of upstream documents, with the fields that the parsers read."""

import csv
import io
import json
from datetime import UTC, datetime, timedelta

NOW = datetime(2027, 1, 8, 12, 0, tzinfo=UTC)
"""The time of the `clock` fixture."""
NOW_MS = int(NOW.timestamp() * 1000)
SQUARE = {
    "type": "Polygon",
    "coordinates": [[[-99, 35], [-98, 35], [-98, 36], [-99, 36], [-99, 35]]],
}


def encode_json(document):
    return json.dumps(document).encode()


def build_feature(geometry_type, coordinates, properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def encode_collection(*features, has_more_pages=False):
    paging = {"properties": {"exceededTransferLimit": True}} if has_more_pages else {}
    return encode_json({"type": "FeatureCollection", "features": features, **paging})


def build_earthquake(event_id="us1", coordinates=(26.6, 36.4, 24), **overrides):
    properties = {
        "mag": 6.1,
        "place": "Aegean Sea",
        "time": NOW_MS - 3_600_000,
        "updated": NOW_MS - 600_000,
        "felt": 1204,
        "alert": None,
        "type": "earthquake",
        "ids": f",{event_id},",
        "url": f"https://quakes.example/{event_id}",
    }
    return build_feature("Point", coordinates, properties | overrides) | {"id": event_id}


def build_wildfire(fire_id="2027-CA-1", **overrides):
    properties = {
        "UniqueFireIdentifier": fire_id,
        "IncidentName": "JUNIPER RIDGE",
        "IncidentTypeCategory": "WF",
        "IncidentSize": 100_000,
        "PercentContained": 10,
        "POOState": "US-CA",
        "FireDiscoveryDateTime": NOW_MS,
        "ModifiedOnDateTime_dt": NOW_MS,
    }
    return build_feature("Point", [-118.6, 34.6], properties | overrides)


def build_gdacs_item(event_type="TC", **overrides):
    fields = {
        "eventtype": event_type,
        "eventname": "MALAYA-27",
        "alertlevel": "Orange",
        "iscurrent": "true",
        "fromdate": "Wed, 06 Jan 2027 00:00:00 GMT",
        "datemodified": "Fri, 08 Jan 2027 11:00:00 GMT",
        "iso3": "PHL",
        "country": "Philippines",
    } | overrides
    elements = "".join(f"<gdacs:{name}>{value}</gdacs:{name}>" for name, value in fields.items())
    return (
        f"<item><guid>{event_type}1</guid><georss:point>15.2 125.6</georss:point>"
        f'<gdacs:severity value="194.4"/><gdacs:population value="5000"/>{elements}</item>'
    )


def encode_gdacs_feed(*items):
    return (
        '<rss xmlns:gdacs="http://www.gdacs.org" xmlns:georss="http://www.georss.org/georss">'
        f"<channel>{''.join(items)}</channel></rss>"
    ).encode("utf-8-sig")


def build_eonet_event(title="Typhoon Malaya", category="severeStorms", age=timedelta(hours=6)):
    observations = [
        {
            "type": "Point",
            "coordinates": coordinates,
            "date": (NOW - age - timedelta(hours=hours)).isoformat(),
            "magnitudeValue": knots,
            "magnitudeUnit": "kts",
        }
        for coordinates, hours, knots in [([130, 13], 6, 60), ([127, 14], 0, 50)]
    ]
    return {
        "title": title,
        "closed": None,
        "categories": [{"id": category}],
        "geometry": observations,
    }


def encode_eonet_events(*events):
    return encode_json({"events": events})


def build_alert(geometry=SQUARE, **overrides):
    properties = {
        "id": "urn:oid:1.1",
        "event": "Red Flag Warning",
        "areaDesc": "Ventura Mountains; Santa Clarita Valley",
        "severity": "Severe",
        "sent": "2027-01-08T03:00:00-08:00",
        "expires": "2027-01-08T05:00:00-08:00",
        "ends": "2027-01-08T10:00:00-08:00",
        "affectedZones": [],
    }
    return {"type": "Feature", "geometry": geometry, "properties": properties | overrides}


def build_aircraft(*, without=(), **overrides):
    record = {
        "hex": "ae1000",
        "flight": "RCH350  ",
        "r": "10-4100",
        "t": "C17",
        "lat": 43.4,
        "lon": 32.5,
        "alt_baro": 35_000,
        "gs": 450.2,
        "track": 100.4,
        "seen_pos": 0,
    }
    return {key: value for key, value in (record | overrides).items() if key not in without}


def encode_aircraft(*records, now=NOW):
    return encode_json({"ac": records, "now": now.timestamp() * 1000})


def build_conflict_event(event_id, **overrides):
    return {
        "id": event_id,
        "side_a": "Government of Sudan",
        "side_b": "Northern Front",
        "where_prec": 1,
        "adm_1": "North Darfur state",
        "latitude": 13.6,
        "longitude": 25.3,
        "country": "Sudan",
        "date_start": "2026-12-20 00:00:00.000",
        "date_end": "2026-12-21 00:00:00.000",
        "deaths_civilians": 1,
        "best": 4,
    } | overrides


def encode_conflict_events(*events):
    output = io.StringIO()
    writer = csv.DictWriter(output, events[0].keys())
    writer.writeheader()
    writer.writerows(events)
    return output.getvalue().encode()


def build_cable(way_id=1, route=((5, 43), (8, 38)), **tags):
    return {
        "type": "way",
        "id": way_id,
        "geometry": [{"lon": longitude, "lat": latitude} for longitude, latitude in route],
        "tags": {"communication": "line", "name": "Meridian Express"} | tags,
    }


def build_gem_pipeline(**overrides):
    properties = {
        "ProjectID": "P1",
        "PipelineName": "Caspian Oil Pipeline",
        "SegmentName": "",
        "Fuel": "Oil",
        "Status": "operating",
        "Owner": "Continental Transit [60.00%]; Harbour Energy [40.00%]",
        "CapacityBOEd": "1,200,000",
    }
    return build_feature("LineString", [[49.4, 40.2], [35.9, 36.9]], properties | overrides)


def build_crude_segment():
    properties = {"Opername": "PRAIRIE MIDSTREAM", "Pipename": "Longspur"}
    return build_feature("LineString", [[-103, 48], [-97, 42]], properties)


def build_gas_segment(route=((-97, 28), (-91, 30))):
    return build_feature("LineString", route, {"Operator": "Seaboard Co", "Status": "Operating"})


def encode_sites(*sites):
    bindings = [{name: {"value": value} for name, value in site.items()} for site in sites]
    return encode_json({"head": {"vars": list(sites[0])}, "results": {"bindings": bindings}})


def build_site(item_id, label, **values):
    item = f"http://www.wikidata.org/entity/{item_id}"
    return {"item": item, "itemLabel": label, "coord": "Point(18.85 46.57)"} | values


def build_nuclear_site(**overrides):
    return (
        build_site("Q1", "Riverside Nuclear Plant", statusLabel="in use", capacity="2000")
        | overrides
    )


def build_base():
    return build_site("Q2", "Northfield Air Base") | {
        "class": "http://www.wikidata.org/entity/Q695850"
    }


def encode_networks(*country_codes):
    networks = [{"asn": 64512 + index, "cc": code} for index, code in enumerate(country_codes)]
    metadata = {"type": "metadata", "timestamp": NOW_MS // 1000}
    return b"\n".join(map(encode_json, [*networks, metadata]))


def build_botnet_server(**overrides):
    server = {"ip_address": "192.0.2.1", "port": 443, "status": "online", "country": "NL"}
    return server | {"malware": "QakBot", "last_online": "2027-01-07"} | overrides


VALID_BODIES = {
    "adsb-lol": encode_aircraft(build_aircraft()),
    "eia-pipelines": encode_collection(
        build_crude_segment(),
        build_gas_segment(),
        build_gas_segment(route=((-91, 30), (-84, 33))),
    ),
    "feodo-tracker": encode_json([build_botnet_server()]),
    "gdacs-rss": encode_gdacs_feed(*map(build_gdacs_item, ["TC", "VO", "FL", "WF"])),
    "gem-pipelines": encode_collection(build_gem_pipeline()),
    "nasa-eonet": encode_eonet_events(
        build_eonet_event(), build_eonet_event("Etna, Italy", "volcanoes")
    ),
    "nifc-wfigs": encode_collection(build_wildfire()),
    "nws-alerts": encode_collection(build_alert()),
    "osm-cables": encode_json({"elements": [build_cable()]}),
    "spamhaus-asndrop": encode_networks("NL", "US"),
    "ucdp-candidate": encode_conflict_events(build_conflict_event(1, best=30)),
    "usgs-earthquakes": encode_collection(build_earthquake()),
    "wikidata-sites": encode_sites(build_nuclear_site()),
}
