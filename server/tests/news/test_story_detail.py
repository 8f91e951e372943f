from datetime import timedelta

import pytest

from tests.support.articles import build_test_article, commit_articles
from tests.support.stories import create_story

ANALYSIS = {"analysis": "Sources agree [1].", "analysis_origin": "model"}


@pytest.fixture
async def detail(context, client):
    await commit_articles(
        context,
        [
            build_test_article(age_hours=1, outlet="Third", country_code="QA", is_state_owned=True),
            build_test_article(age_hours=4, outlet="First", owner_group="a", summary="Unserved"),
            build_test_article(age_hours=3, outlet="Affiliate", owner_group="a", country_code="US"),
            build_test_article(age_hours=2, outlet="Second"),
        ],
    )
    [story] = (await client.get("/stories")).json()["items"]
    return (await client.get(f"/stories/{story['id']}")).json()


def test_lists_articles_in_publication_order(detail):
    outlets = [source["outlet"] for source in detail["sources"]]

    assert outlets == ["First", "Affiliate", "Second", "Third"]


@pytest.mark.parametrize(
    ("flag", "outlet"), [("isFirst", "First"), ("isVerifying", "Third"), ("isStateOwned", "Third")]
)
def test_flags_the_article(detail, flag, outlet):
    assert [source["outlet"] for source in detail["sources"] if source[flag]] == [outlet]


def test_explains_why_an_article_counted_once(detail):
    first, affiliate, *_ = detail["sources"]

    assert (affiliate["duplicateOfId"], affiliate["duplicateReason"]) == (first["id"], "same_owner")


def test_reports_the_corroboration_figures(detail):
    assert (detail["articleCount"], detail["sourceCount"], detail["countryCount"]) == (4, 3, 2)
    assert detail["secondsToVerify"] == 3 * 3600


def test_never_serves_a_feed_summary(detail):
    assert "Unserved" not in str(detail)


async def test_pending_story_is_not_found(context, client):
    story = await create_story(context, source_count=2)

    assert (await client.get(f"/stories/{story.id}")).status_code == 404


async def test_expired_story_still_opens(context, client, clock):
    story = await create_story(context)
    clock.advance_time(timedelta(days=30))

    assert (await client.get(f"/stories/{story.id}")).json()["status"] == "expired"


async def test_premium_user_gets_the_analysis(context, client, premium_user):
    story = await create_story(context, **ANALYSIS)

    body = (await client.get(f"/stories/{story.id}", headers=premium_user.headers)).json()

    assert (body["analysisStatus"], body["analysis"]) == ("ready", ANALYSIS["analysis"])


async def test_unwritten_analysis_is_pending(context, client, premium_user):
    story = await create_story(context)

    body = (await client.get(f"/stories/{story.id}", headers=premium_user.headers)).json()

    assert body["analysisStatus"] == "pending"


async def test_cached_premium_analysis_is_withheld_from_others(
    context, client, premium_user, lapsed_user
):
    story = await create_story(context, **ANALYSIS)
    await client.get(f"/stories/{story.id}", headers=premium_user.headers)

    for headers in ({}, lapsed_user.headers):
        body = (await client.get(f"/stories/{story.id}", headers=headers)).json()
        assert (body["analysisStatus"], body["analysis"]) == ("locked", None)
