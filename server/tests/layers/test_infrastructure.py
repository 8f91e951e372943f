import pytest

from tests.layers.documents import (
    build_base,
    build_botnet_server,
    build_cable,
    build_crude_segment,
    build_gas_segment,
    build_gem_pipeline,
    build_nuclear_site,
    encode_collection,
    encode_json,
    encode_networks,
    encode_sites,
)
from tripoint.layers.parsers.eia import SERVICE_NAMES
from tripoint.layers.parsers.gem import parse_pipelines
from tripoint.layers.parsers.overpass import parse_cables
from tripoint.layers.parsers.wikidata import parse_sites


async def test_cable_is_served_split_at_the_antimeridian(reader, poll_source):
    cable = build_cable(route=[(178, 10), (-178, 12)])
    await poll_source("osm-cables", encode_json({"elements": [cable]}))

    [feature] = await reader.list_features("undersea_cables")

    assert feature["geometry"]["coordinates"] == [[[178, 10], [180, 11]], [[-180, 11], [-178, 12]]]


async def test_ways_of_one_name_are_one_cable_with_their_total_length(reader, poll_source):
    ways = [build_cable(1, [(0, 0), (1, 0)]), build_cable(2, [(1, 0), (2, 0)])]
    await poll_source("osm-cables", encode_json({"elements": ways}))

    assert (await reader.get_only_feature("undersea_cables"))["details"]["lengthKm"] == 222.4


def test_power_cable_is_skipped():
    cable = build_cable(communication=None, power="cable")

    assert parse_cables(encode_json({"elements": [cable]})).records == []


def test_pipeline_has_its_main_owner_and_capacity():
    [record] = parse_pipelines(encode_collection(build_gem_pipeline())).records

    assert record.details.operator == "Continental Transit"
    assert record.details.capacity_barrels_per_day == 1_200_000


def test_placeholders_for_missing_pipeline_values_are_none():
    pipeline = build_gem_pipeline(Owner="unknown [unknown %]", CapacityBOEd="--")

    [record] = parse_pipelines(encode_collection(pipeline)).records

    assert (record.details.operator, record.details.capacity_barrels_per_day) == (None, None)


@pytest.mark.parametrize("status", ["proposed", "cancelled", "retired"])
def test_pipeline_that_does_not_exist_is_skipped(status):
    assert parse_pipelines(encode_collection(build_gem_pipeline(Status=status))).records == []


async def test_importing_the_gas_tracker_keeps_the_oil_pipelines(reader, import_file):
    gas_pipeline = build_gem_pipeline(ProjectID="P2", Fuel="gas")

    await import_file("gem-pipelines", encode_collection(build_gem_pipeline()))
    await import_file("gem-pipelines", encode_collection(gas_pipeline))

    assert len(await reader.list_features("pipelines")) == 2


async def test_importing_one_eia_file_keeps_the_other(reader, import_file):
    await import_file("eia-pipelines", encode_collection(build_crude_segment()))
    await import_file("eia-pipelines", encode_collection(build_gas_segment()))

    titles = await reader.list_titles("pipelines")

    assert sorted(titles) == ["Longspur crude oil pipeline", "Seaboard Co gas network"]


async def test_eia_poll_reads_both_services(reader, poll_source, upstream):
    for name, segment in zip(
        SERVICE_NAMES, [build_crude_segment(), build_gas_segment()], strict=True
    ):
        upstream.set_response(
            f"/eia-pipelines/{name}/FeatureServer/0/query", encode_collection(segment)
        )

    await poll_source("eia-pipelines")

    assert len(await reader.list_features("pipelines")) == 2


async def test_importing_bases_keeps_the_nuclear_sites(reader, import_file):
    await import_file("wikidata-sites", encode_sites(build_nuclear_site()))
    await import_file("wikidata-sites", encode_sites(build_base()))

    assert await reader.list_titles("nuclear_sites") == ["Riverside Nuclear Plant"]
    assert await reader.list_titles("military_bases") == ["Northfield Air Base"]


def test_repeated_wikidata_item_is_one_site():
    body = encode_sites(build_nuclear_site(), build_nuclear_site(capacity="1900"))

    assert len(parse_sites(body).records) == 1


def test_cancelled_plant_is_skipped():
    assert parse_sites(encode_sites(build_nuclear_site(statusLabel="cancelled"))).records == []


def test_wikidata_id_is_never_a_title():
    [record] = parse_sites(encode_sites(build_nuclear_site(itemLabel="Q1"))).records

    assert record.title == "Nuclear power plant"


async def test_both_blocklists_give_one_feature_for_a_country(reader, poll_source):
    await poll_source("spamhaus-asndrop", encode_networks("NL", "NL", "ZZ"))
    await poll_source("feodo-tracker", encode_json([build_botnet_server()]))

    assert (await reader.get_only_feature("cyber_threats"))["details"] == {
        "kind": "cyber_threat",
        "maliciousNetworkCount": 2,
        "botnetServerCount": 1,
        "malwareFamilies": ["QakBot"],
        "sourceUrl": None,
    }


async def test_botnet_server_last_online_months_ago_is_not_counted(reader, poll_source):
    await poll_source("feodo-tracker", encode_json([build_botnet_server(last_online="2026-03-12")]))

    assert await reader.list_features("cyber_threats") == []


async def test_empty_overpass_result_keeps_the_cables(reader, poll_source):
    await poll_source("osm-cables", encode_json({"elements": [build_cable()]}))

    await poll_source("osm-cables", encode_json({"elements": []}))

    assert await reader.list_titles("undersea_cables") == ["Meridian Express"]
