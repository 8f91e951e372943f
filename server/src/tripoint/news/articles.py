"""An article as the pipeline sees it: a feed item with the facts about its outlet."""

from dataclasses import dataclass
from datetime import datetime
from uuid import NAMESPACE_URL, UUID, uuid5

from tripoint.news.feeds import FeedItem
from tripoint.news.headlines import clean_headline
from tripoint.news.outlets import Feed, OutletKind
from tripoint.news.wires import WireDetector


@dataclass(frozen=True, slots=True)
class Article:
    """Each field is a column of StorySource."""

    id: UUID
    outlet: str
    owner_group: str
    country_code: str
    is_state_owned: bool
    category_hint: str
    url: str
    title: str
    summary: str
    wire_agency: str | None
    published_at: datetime
    retitled_at: datetime | None = None


def build_article(
    feed: Feed, item: FeedItem, wire_detector: WireDetector, fetched_at: datetime
) -> Article:
    """An item with no date, or with a date in the future, is dated `fetched_at`."""
    wire_agency = wire_detector.find_agency(feed, item)
    return Article(
        id=uuid5(NAMESPACE_URL, f"{feed.domain} {item.guid or item.url}"),
        outlet=feed.outlet,
        owner_group=feed.owner_group,
        country_code=feed.country,
        is_state_owned=feed.kind is OutletKind.STATE,
        category_hint=feed.category_hint,
        url=item.url,
        title=clean_headline(item.title, f"{feed.outlet} {feed.domain} {wire_agency or ''}"),
        summary=item.summary,
        wire_agency=wire_agency,
        published_at=min(item.published_at or fetched_at, fetched_at),
    )
