import pytest

from tests.support.articles import NOW, build_feed
from tripoint.news.articles import build_article
from tripoint.news.feeds import FeedItem
from tripoint.news.wires import WireDetector

NEWSPAPER_FEED = build_feed()
WIRE_FEED = build_feed(outlet="Harbor Wire", kind="wire")


def convert_item(title="Port reopens after storm", feed=NEWSPAPER_FEED, **fields):
    item = FeedItem(title, "https://meridian.example/a", NOW, **fields)
    return build_article(feed, item, WireDetector([WIRE_FEED]), NOW)


@pytest.mark.parametrize(
    "title",
    [
        "Live: Port reopens after storm",
        "BREAKING - port reopens after storm",
        "Shipping crisis live: Port reopens after storm",
        "(2nd LD) Port reopens after storm",
        "Port reopens after storm - The Meridian Post",
        "Port reopens after storm | World | Meridian",
        "Port reopens after storm – as it happened",
        "Port reopens after storm – business live",
        "Port reopens after storm - Reuters",
        "Port reopens after storm - Valley Courier",
    ],
)
def test_removes_labels_and_publisher_suffixes(title):
    assert convert_item(title).title == "Port reopens after storm"


@pytest.mark.parametrize(
    "title",
    [
        "Live music returns to the port",
        "The port should reopen | Editorial",
        "Port reopens after storm - but not for long",
    ],
)
def test_keeps_words_that_belong_to_the_headline(title):
    assert convert_item(title).title == title


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"byline": "Agence France-Presse"}, "AFP"),
        ({"summary": "ODESA (AP) — The port reopened."}, "Associated Press"),
        ({"title": "Port reopens, Reuters reports"}, "Reuters"),
        ({"summary": "(Harbor Wire) - The port reopened."}, "Harbor Wire"),
        ({"title": "Port Reopens, Reuters Reports"}, "Reuters"),
        ({"title": "Port reopens — The Associated Press"}, "Associated Press"),
        ({"title": "Port reopens (Reuters/AFP)"}, "AFP / Reuters"),
        ({"feed": WIRE_FEED}, "Harbor Wire"),
        ({"title": "Reuters photographer wins prize"}, None),
    ],
)
def test_finds_the_credited_agency(fields, expected):
    assert convert_item(**fields).wire_agency == expected
