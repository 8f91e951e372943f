import pytest

from tests.layers.documents import build_earthquake, build_wildfire, encode_collection
from tripoint.layers.definitions import FREE_LAYER_IDS, LayerId

PREMIUM_LAYER_IDS = sorted(set(LayerId) - FREE_LAYER_IDS)


@pytest.fixture(autouse=True)
async def store_earthquake(import_file):
    await import_file("usgs-earthquakes", encode_collection(build_earthquake()))


async def test_six_of_the_17_layers_are_free(client):
    layers = (await client.get("/layers")).json()["items"]

    assert [layer["order"] for layer in layers] == list(range(17))
    assert [layer["id"] for layer in layers if not layer["premium"]] == [
        "verified_news",
        "conflict_zones",
        "earthquakes",
        "wildfires",
        "us_incidents",
        "military_aircraft",
    ]


async def test_layer_has_its_count_freshness_and_credit(reader):
    assert await reader.get_layer("earthquakes") == {
        "id": "earthquakes",
        "name": "Earthquakes",
        "group": "events",
        "premium": False,
        "order": 2,
        "count": 1,
        "updatedAt": "2027-01-08T12:00:00Z",
        "dataDate": "2027-01-08T11:50:00Z",
        "isDelayed": False,
        "credits": [
            {"name": "USGS", "url": "https://earthquake.usgs.gov/", "license": "Public domain"}
        ],
        "coverageAreas": [],
    }


async def test_features_are_a_geojson_collection_of_summaries(client):
    response = await client.get("/features?layers=earthquakes")

    assert response.json() == {
        "type": "FeatureCollection",
        "features": [
            {
                "type": "Feature",
                "geometry": {"type": "Point", "coordinates": [26.6, 36.4]},
                "properties": {
                    "id": "earthquakes:us1",
                    "layerId": "earthquakes",
                    "title": "M 6.1 · Aegean Sea",
                    "severity": "high",
                    "startedAt": "2027-01-08T11:00:00Z",
                    "updatedAt": "2027-01-08T11:50:00Z",
                    "detailRef": None,
                },
            }
        ],
    }


@pytest.mark.parametrize(
    "query",
    [
        "layers=earthquakes,wildfires",
        "layers=wildfires&layers=earthquakes",
        "layers=wildfires, earthquakes,wildfires,",
    ],
)
async def test_several_layers_are_served_together(client, import_file, query):
    await import_file("nifc-wfigs", encode_collection(build_wildfire()))

    features = (await client.get(f"/features?{query}")).json()["features"]

    assert [item["properties"]["layerId"] for item in features] == ["earthquakes", "wildfires"]


async def test_unknown_layer_is_a_422_that_names_it(client):
    response = await client.get("/features?layers=earthquakes,dragons")

    assert response.status_code == 422
    assert "dragons" in response.json()["message"]


async def test_every_premium_layer_is_a_403_without_a_token(client):
    responses = [await client.get(f"/features?layers={item}") for item in PREMIUM_LAYER_IDS]

    assert [response.status_code for response in responses] == [403] * 11


async def test_cached_premium_layer_is_refused_after_a_lapse(client, reader, lapsed_user):
    await reader.list_features("chokepoints,earthquakes")

    response = await client.get(
        "/features?layers=chokepoints,earthquakes", headers=lapsed_user.headers
    )

    assert response.status_code == 403


async def test_detail_in_a_locked_layer_is_a_403(client, free_user):
    response = await client.get("/features/chokepoints:suez-canal", headers=free_user.headers)

    assert response.status_code == 403


async def test_free_detail_is_the_premium_one_without_its_details(client, reader):
    premium_detail = await reader.get_feature("earthquakes:us1")

    free_detail = (await client.get("/features/earthquakes:us1")).json()

    del premium_detail["details"]
    assert free_detail == premium_detail


@pytest.mark.parametrize(
    "feature_id",
    ["earthquakes:none", "dragons:1", "verified_news:x", "us_incidents:1", "wildfires"],
)
async def test_unknown_feature_is_a_404(client, feature_id):
    assert (await client.get(f"/features/{feature_id}")).status_code == 404


async def test_nul_in_a_feature_id_is_a_422(client):
    assert (await client.get("/features/earthquakes:a%00")).status_code == 422


async def test_layer_is_a_304_after_an_identical_snapshot(client, context, import_file):
    etag = (await client.get("/features?layers=earthquakes")).headers["ETag"]
    await import_file("usgs-earthquakes", encode_collection(build_earthquake()))
    context.cache.clear()

    response = await client.get("/features?layers=earthquakes", headers={"If-None-Match": etag})

    assert response.status_code == 304
