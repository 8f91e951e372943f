from datetime import UTC, datetime

import pytest

from tests.support.articles import build_rss
from tripoint.ingestion.parsing import ParseError
from tripoint.news.feeds import parse_feed

LINK = "<link>https://news.example/a</link>"
ITEM = f"<title>Port reopens</title>{LINK}"
ATOM = b"""<feed xmlns="http://www.w3.org/2005/Atom">
<entry><title>Port reopens</title><link href="https://news.example/a"/></entry></feed>"""
RDF = f"""<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
xmlns="http://purl.org/rss/1.0/"><channel/><item>{ITEM}</item></rdf:RDF>""".encode()


def parse_item(markup):
    [item] = parse_feed(build_rss(markup)).records
    return item


@pytest.mark.parametrize("body", [build_rss(ITEM), ATOM, RDF], ids=["rss", "atom", "rdf"])
def test_parses_each_format(body):
    [item] = parse_feed(body).records

    assert (item.title, item.url) == ("Port reopens", "https://news.example/a")


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<![CDATA[<b>Port</b> reopens<script>alert(1)</script>]]>", "Port reopens"),
        ("S&amp;amp;P rises", "S&P rises"),
        ("Growth &lt; 2% and debt &gt; 90%", "Growth < 2% and debt > 90%"),
        ("\n  Port\u00a0 reopens ", "Port reopens"),
        pytest.param(f"Port &#{'9' * 400};reopens", "Port reopens", id="huge reference"),
        ("Port\x00 re&#xD800;opens\u202e", "Port reopens"),
    ],
)
def test_title_becomes_plain_text(markup, expected):
    assert parse_item(f"<title>{markup}</title>{LINK}").title == expected


def test_decodes_undeclared_windows_1252():
    body = build_rss(f"<title>São Paulo</title>{LINK}").decode().encode("windows-1252")

    assert parse_feed(body).records[0].title == "São Paulo"


def test_removes_only_tracking_parameters():
    link = "https://news.example/a?utm_source=x&amp;id=7&amp;fbclid=y#top"

    assert parse_item(f"<title>A</title><link>{link}</link>").url == "https://news.example/a?id=7"


@pytest.mark.parametrize(
    "markup",
    [
        "<title>A</title><link>javascript:alert(1)</link>",
        "<title>A</title><link>https://trusted.example@other.example/</link>",
        "<title>A</title>",
        f"<title> </title>{LINK}",
        f"<title>{'a' * 501}</title>{LINK}",
    ],
    ids=["script link", "credentials", "no link", "blank title", "long title"],
)
def test_skips_and_counts_a_malformed_item(markup):
    result = parse_feed(build_rss(markup, ITEM))

    assert [item.title for item in result.records] == ["Port reopens"]
    assert len(result.errors) == 1


@pytest.mark.parametrize(
    "text",
    [
        "Fri, 08 Jan 2027 07:21:00 EST",
        "Fri, 08 Jan 2027 13:21:00 CET",
        "Fri, 08 Jan 2027 21:21:00 JST",
        "2027-01-08T12:21:00Z",
        "27-01-08  12:21",
    ],
)
def test_converts_the_date_to_utc(text):
    item = parse_item(f"{ITEM}<pubDate>{text}</pubDate>")

    assert item.published_at == datetime(2027, 1, 8, 12, 21, tzinfo=UTC)


def test_drops_the_last_item_of_a_truncated_document():
    body = build_rss(ITEM, f"<title>Old report</title>{LINK}<pubDate>2020-01-01</pubDate>")

    result = parse_feed(body.partition(b"<pubDate>")[0])

    assert ([item.title for item in result.records], result.is_complete) == (
        ["Port reopens"],
        False,
    )


def test_keeps_an_item_with_an_unreadable_date():
    assert parse_item(f"{ITEM}<pubDate>soon</pubDate>").published_at is None


@pytest.mark.parametrize("body", [b"", b"<html><body>Blocked</body></html>", b'{"error": 1}'])
def test_rejects_a_document_that_is_no_feed(body):
    with pytest.raises(ParseError, match="not RSS"):
        parse_feed(body)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_rejects_entity_declarations(encoding):
    body = '<!DOCTYPE rss [<!ENTITY a "b">]><rss version="2.0"/>'.encode(encoding)

    with pytest.raises(ParseError, match="entities"):
        parse_feed(body)
