"""Whatever a news feed sends, the pipeline raises ValueError or builds storable rows."""

from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.articles import NOW, build_feed, build_rss, cluster_articles
from tests.support.mutations import is_storable, mutate_body
from tripoint.ingestion.parsing import ParseError
from tripoint.news.articles import build_article
from tripoint.news.feeds import parse_feed
from tripoint.news.story_rows import build_story_rows
from tripoint.news.wires import WireDetector

FEED = build_feed()
RSS = build_rss(
    "<title><![CDATA[Ferry sinking kills 30 off Lombok]]></title><guid>ferry</guid>"
    "<link>https://news.example/ferry?id=7</link><author>Staff</author>"
    "<description>&lt;p&gt;Rescuers &#38; police&lt;/p&gt;</description>"
    "<pubDate>Fri, 08 Jan 2027 11:00:00 +0100</pubDate>"
)
ATOM = (
    b'<feed xmlns="http://www.w3.org/2005/Atom"><entry><title type="html">Odesa port opens</title>'
    b'<link href="https://news.example/port"/><id>port</id><author><name>Staff</name></author>'
    b"<updated>2027-01-08T11:00:00Z</updated><summary>Ships left.</summary></entry></feed>"
)


@pytest.mark.parametrize("body", [RSS, ATOM], ids=["rss", "atom"])
@settings(derandomize=True, deadline=None, max_examples=200)
@given(data=st.data())
def test_mutated_feed_is_rejected_or_storable(body, data):
    items = []
    with suppress(ParseError):
        items = parse_feed(data.draw(mutate_body(body))).records

    articles = [build_article(FEED, item, WireDetector([FEED]), NOW) for item in items]
    stories = [build_story_rows(cluster, "en") for cluster in cluster_articles(articles)]

    assert is_storable([(rows.story, rows.sources) for rows in stories])
