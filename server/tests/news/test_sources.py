from datetime import timedelta

import pytest
from pydantic import ValidationError
from sqlmodel import select

from dev.news import write_catalogue
from tests.support.articles import NOW, build_feed, build_rss
from tripoint.ingestion.polling import poll_due_sources
from tripoint.ingestion.report import build_source_report
from tripoint.news.settings import NewsSettings
from tripoint.news.sources import build_sources
from tripoint.news.tables import StorySource


@pytest.fixture
def settings_overrides(upstream, tmp_path):
    catalogue_file = tmp_path / "outlets.tsv"
    write_catalogue(catalogue_file, [build_feed(feed_url=upstream.get_url("/feed"))])
    return {"news_catalogue": catalogue_file}


@pytest.fixture
def poll_feed(context, upstream, clock):
    async def poll_and_list_articles(body):
        upstream.set_response("/feed", body)
        await poll_due_sources(context, build_sources(context.settings))
        clock.advance_time(timedelta(hours=1))
        async with context.begin_transaction() as session:
            return (await session.exec(select(StorySource))).all()

    return poll_and_list_articles


def build_item(title="Port reopens", date="2027-01-08T11:00:00Z", guid="1", path="a"):
    link = f"<link>https://meridian.example/{path}</link>"
    return f"<title>{title}</title>{link}<guid>{guid}</guid><pubDate>{date}</pubDate>"


async def test_future_item_keeps_its_first_fetch_time(poll_feed):
    body = build_rss(build_item(date="2031-01-01T00:00:00Z"))
    await poll_feed(body)

    [article] = await poll_feed(body)

    assert article.published_at == NOW


@pytest.mark.parametrize("changed_key", [{"guid": "2"}, {"path": "b"}])
async def test_guid_or_link_identifies_a_retitled_item(poll_feed, changed_key):
    await poll_feed(build_rss(build_item()))

    [article] = await poll_feed(build_rss(build_item("Port reopens early", **changed_key)))

    assert article.title == "Port reopens early"


async def test_abandoned_feed_stores_nothing_and_is_reported_as_stale(poll_feed, context):
    assert await poll_feed(build_rss(build_item(date="2026-01-01T00:00:00Z"))) == []

    report = await build_source_report(context)
    assert [row[1] for row in report if row[0].startswith("news:")] == ["stale"]


async def test_broken_response_loses_nothing(poll_feed):
    await poll_feed(build_rss(build_item()))

    assert len(await poll_feed(b"<html>Maintenance</html>")) == 1


@pytest.mark.parametrize(("idle_hours", "expected_minutes"), [(0, 2), (10, 10), (500, 30)])
def test_quiet_feeds_are_polled_less_often(idle_hours, expected_minutes):
    source = build_sources(NewsSettings())[0]

    interval = source.get_poll_interval(NOW - timedelta(hours=idle_hours), NOW)

    assert interval == timedelta(minutes=expected_minutes)


def test_only_feeds_in_the_configured_languages_are_polled():
    sources = build_sources(NewsSettings(news_languages="FR, de"))

    assert {source.feed.language for source in sources} == {"fr", "de"}


def test_language_without_a_vocabulary_is_refused():
    with pytest.raises(ValidationError, match="no vocabulary"):
        NewsSettings(news_languages="ja")


def test_invalid_catalogue_row_is_refused_with_its_line(tmp_path):
    catalogue_file = tmp_path / "outlets.tsv"
    write_catalogue(catalogue_file, [build_feed().model_copy(update={"owner_group": ""})])

    with pytest.raises(ValidationError, match="line 2: owner_group"):
        NewsSettings(news_catalogue=catalogue_file)
