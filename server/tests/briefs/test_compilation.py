from datetime import timedelta

import pytest

from tests.support.briefs import CUTOFF, create_period_stories, generate_briefs
from tests.support.stories import create_story
from tripoint.layers.tables import StoredFeature
from tripoint.news.categories import Category

MIDDAY = CUTOFF - timedelta(hours=17)


@pytest.fixture(autouse=True)
async def background_stories(context):
    await create_period_stories(context)


async def compile_europe(context):
    return (await generate_briefs(context))["europe"]


async def create_feature(context, layer_id, title, *, severity="low", latitude=46.57):
    """Insert a point feature due north of Odesa."""
    feature = StoredFeature(
        id=title,
        source_id="test",
        dataset="",
        layer_id=layer_id,
        title=title,
        severity=severity,
        geometry={"type": "Point", "coordinates": [30.73, latitude]},
        longitude=30.73,
        latitude=latitude,
        country_codes=["UA"],
        region_ids=["europe"],
        details={},
        started_at=MIDDAY,
        updated_at=MIDDAY,
        content_hash="",
    )
    async with context.begin_transaction() as session:
        session.add(feature)


async def test_most_widely_reported_story_leads(context):
    await create_story(context, "Port reopens", source_count=8, published_at=MIDDAY)

    brief = await compile_europe(context)

    assert brief.summary == "Port reopens"
    assert brief.happened.startswith("- **Odesa, Ukraine:** Port reopens (8 sources) [1].")


async def test_entertainment_does_not_outrank_conflict(context):
    await create_story(
        context, "Cup won", source_count=12, published_at=MIDDAY, category=Category.ENTERTAINMENT
    )

    assert (await compile_europe(context)).summary != "Cup won"


async def test_sources_after_the_cutoff_are_not_counted(context):
    await create_story(
        context, "Port reopens", source_count=9, source_overrides=[{"published_at": MIDDAY}] * 4
    )

    assert "Port reopens (4 sources)" in (await compile_europe(context)).happened


async def test_markdown_in_a_headline_stays_text(context):
    await create_story(context, "Port *opens* [2](https://a.example)", published_at=MIDDAY)

    assert r"Port \*opens\* (2)(https://a.example)" in (await compile_europe(context)).happened


async def test_rise_against_the_previous_week_is_reported(context):
    await create_story(context, published_at=MIDDAY)
    for day_count in range(1, 8):
        await create_story(context, published_at=MIDDAY - timedelta(days=day_count))

    brief = await compile_europe(context)

    assert "**More conflict news:** 4 newly verified, against 1 a day" in brief.matters


async def test_no_trend_is_claimed_without_a_week_of_history(context):
    assert "previous week" not in (await compile_europe(context)).matters


async def test_death_toll_is_the_highest_that_two_sources_support(context):
    titles = ["Blast kills 12", "Blast kills 30", "Blast kills 300"]
    await create_story(
        context, published_at=MIDDAY, source_overrides=[{"title": title} for title in titles]
    )

    assert "at least 30 dead (Odesa, Ukraine)" in (await compile_europe(context)).matters


async def test_nuclear_site_near_a_conflict_is_named(context):
    await create_feature(context, "nuclear_sites", "Coastal Plant")

    brief = await compile_europe(context)

    assert "Coastal Plant, a nuclear site, is 10 km from Odesa, Ukraine [1]." in brief.matters


async def test_distant_site_is_not_named(context):
    await create_feature(context, "nuclear_sites", "Inland Plant", latitude=48)

    assert "Inland Plant" not in (await compile_europe(context)).matters


async def test_chokepoint_in_a_headline_is_explained(context):
    await create_story(context, "Bosphorus traffic halted", published_at=MIDDAY)

    assert "links the Black Sea with the Sea of Marmara" in (await compile_europe(context)).matters


@pytest.mark.parametrize(("severity", "is_listed"), [("high", True), ("low", False)])
async def test_only_severe_hazards_are_listed(context, severity, is_listed):
    await create_feature(context, "floods", "Danube flood", severity=severity)

    assert ("Danube flood" in (await compile_europe(context)).watch) is is_listed


async def test_story_that_is_still_gaining_sources_is_one_to_watch(context):
    await create_story(
        context,
        "Port reopens",
        source_count=7,
        published_at=CUTOFF - timedelta(hours=1),
        source_overrides=[{"published_at": MIDDAY}] * 3,
    )

    assert "“Port reopens” gained 4 of its 7 sources" in (await compile_europe(context)).watch


async def test_conflicting_figures_are_one_to_watch(context):
    titles = ["Ferry sinking kills 30", "38 dead in ferry sinking"]
    await create_story(
        context, published_at=MIDDAY, source_overrides=[{"title": title} for title in titles]
    )

    assert "the death toll between 30 and 38" in (await compile_europe(context)).watch


@pytest.mark.parametrize(
    ("headline", "is_upcoming"),
    [("Parliament to vote on budget", True), ("Parliament refuses to vote on budget", False)],
)
async def test_announced_event_is_one_to_watch_unless_refused(context, headline, is_upcoming):
    await create_story(context, headline, published_at=MIDDAY)

    assert ("Still ahead" in (await compile_europe(context)).watch) is is_upcoming
