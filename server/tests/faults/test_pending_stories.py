from datetime import timedelta

import pytest
from sqlmodel import delete

from tests.support.briefs import CUTOFF, create_period_stories, generate_briefs
from tests.support.seeding import seed_database
from tests.support.stories import create_story
from tripoint.briefs.tables import Brief
from tripoint.layers.definitions import LayerId

HEADLINE = "Earthquake, storm and strikes hit pipeline, cable and nuclear plant"


@pytest.fixture
def client(client, premium_user):
    client.headers = premium_user.headers
    return client


async def list_features(client):
    return (await client.get(f"/features?layers={','.join(LayerId)}")).json()["features"]


async def read_bodies(client, paths):
    return {path: (await client.get(path)).raise_for_status().json() for path in paths}


async def create_pending_story(context, published_at, **overrides):
    """It has a verification time, so that only its status can keep it out of a response."""
    return await create_story(
        context, source_count=2, published_at=published_at, verified_at=published_at, **overrides
    )


async def create_pending_story_at(context, feature):
    title = feature["properties"]["title"]
    longitude, latitude = feature["properties"].get("anchor") or feature["geometry"]["coordinates"]
    await create_pending_story(
        context,
        context.services.clock.now(),
        headline=f"{HEADLINE} at {title}",
        location_name=title,
        longitude=longitude,
        latitude=latitude,
    )


async def test_pending_stories_change_no_response(context, client, upstream, clock):
    data = await seed_database(context, client, upstream)
    features = await list_features(client)
    paths = [
        *("/layers", "/regions", "/briefs?region=europe", f"/briefs/{data.brief_id}"),
        *(
            f"/stories?{query}"
            for query in ("", "category=conflict", "region=europe", "query=storm")
        ),
        *(f"/features?layers={layer_id}" for layer_id in LayerId),
        *(f"/features/{feature['properties']['id']}" for feature in features),
    ]
    expected = await read_bodies(client, paths)

    for feature in features:
        await create_pending_story_at(context, feature)
    for age_days in (0, 0, 2):
        await create_pending_story(context, clock.now() - timedelta(days=age_days))
    context.cache.clear()

    assert await read_bodies(client, paths) == expected


@pytest.mark.parametrize("path_prefix", ["/stories/", "/features/verified_news:"])
async def test_pending_story_does_not_open_by_id(context, client, clock, path_prefix):
    story = await create_pending_story(context, clock.now())

    assert (await client.get(f"{path_prefix}{story.id}")).status_code == 404


@pytest.mark.parametrize("verified_count", [2, 3])
async def test_pending_story_changes_no_brief(context, verified_count):
    await create_period_stories(context, verified_count)
    expected = (await generate_briefs(context))["europe"].model_dump(exclude={"id"})
    async with context.begin_transaction() as session:
        await session.exec(delete(Brief))

    await create_pending_story(context, CUTOFF - timedelta(hours=1), headline=HEADLINE)

    assert (await generate_briefs(context))["europe"].model_dump(exclude={"id"}) == expected
