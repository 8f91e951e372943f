"""Parses RSS, RDF and Atom documents into plain-text items."""

import html
import io
import re
from dataclasses import dataclass, replace
from datetime import datetime

import feedparser

from tripoint.ingestion.parsing import ParseError, ParseResult, parse_records
from tripoint.news.feed_dates import parse_entry_time
from tripoint.news.links import normalize_link

MAX_TITLE_LENGTH = 500
MAX_SUMMARY_LENGTH = 600

ENTITY_DECLARATION_PATTERN = re.compile(rb"<!ENTITY")
ROOT_END_TAG_PATTERN = re.compile(rb"</(?:\w+:)?(?:rss|RDF|feed)\s*>", re.IGNORECASE)
CHARACTER_REFERENCE_PATTERN = re.compile(rb"&#(?:\d+|[xX][0-9a-fA-F]+);")
INLINE_TAG_PATTERN = re.compile(r"</?(?:a|b|i|u|em|strong|span|sub|sup|cite)\b[^<>]*>")
TAG_PATTERN = re.compile(r"<(?:script|style)[^<>]*>[^<]*|</?[a-z][^<>]*>")
INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufeff]"
)


@dataclass(frozen=True, slots=True)
class FeedItem:
    title: str
    url: str
    published_at: datetime | None
    guid: str = ""
    summary: str = ""
    byline: str = ""


def parse_feed(body: bytes) -> ParseResult[FeedItem]:
    # Without its NUL bytes, a UTF-16 or UTF-32 tag reads as ASCII.
    markup = body.replace(b"\x00", b"")
    if ENTITY_DECLARATION_PATTERN.search(markup):
        raise ParseError("the document declares XML entities, which can expand without bound")
    # feedparser raises on a reference such as &#xD800;, which would lose every item.
    body = CHARACTER_REFERENCE_PATTERN.sub(remove_invalid_reference, body)
    # feedparser opens a bytes argument that looks like a path, but only reads a stream.
    document = feedparser.parse(io.BytesIO(body), resolve_relative_uris=False)
    if not document.get("version"):
        raise ParseError("the document is not RSS, RDF or Atom")
    if ROOT_END_TAG_PATTERN.search(markup):
        return parse_records(document.entries, parse_entry)
    # The last item of a truncated document may lack its date, id or wire credit.
    complete_entries = document.entries[:-1]
    if not complete_entries:
        raise ParseError("the document is truncated before its second item")
    return replace(parse_records(complete_entries, parse_entry), is_complete=False)


def remove_invalid_reference(match: re.Match[bytes]) -> bytes:
    return b"" if html.unescape(match[0].decode()) in ("", "\ufffd") else match[0]


def parse_entry(entry: feedparser.FeedParserDict) -> FeedItem:
    source_title = entry.get("source", {}).get("title", "")
    return FeedItem(
        title=parse_title(entry.get("title", "")),
        url=normalize_link(entry.get("link", "")),
        published_at=parse_entry_time(entry),
        guid=INVISIBLE_PATTERN.sub("", entry.get("id", "")),
        summary=convert_to_plain_text(entry.get("summary", ""))[:MAX_SUMMARY_LENGTH],
        byline=convert_to_plain_text(f"{entry.get('author', '')} {source_title}"),
    )


def parse_title(markup: str) -> str:
    title = convert_to_plain_text(markup)
    if not 0 < len(title) <= MAX_TITLE_LENGTH:
        raise ValueError(f"title has {len(title)} characters; expected 1 to {MAX_TITLE_LENGTH}")
    return title


def convert_to_plain_text(markup: str) -> str:
    text = TAG_PATTERN.sub(" ", INLINE_TAG_PATTERN.sub("", html.unescape(markup)))
    return " ".join(INVISIBLE_PATTERN.sub("", text).split())
