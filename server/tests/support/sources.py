"""Points every source at the loopback upstream, and has one valid document for each."""

from urllib.parse import urlsplit

from sqlmodel import update

from dev.news import write_catalogue
from tests.layers.documents import VALID_BODIES as LAYER_BODIES
from tests.support import dispatch_feeds as feeds
from tests.support.articles import FERRY_TITLES, build_feed, build_rss
from tests.support.channels import build_catalogue, build_media_playlist
from tripoint.ingestion.catalogue import IMPORTABLE_SOURCES, get_enabled_sources
from tripoint.ingestion.polling import poll_due_sources
from tripoint.ingestion.tables import SourceState
from tripoint.layers.parsers.eia import SERVICE_NAMES

NEWS_BODIES = {
    f"news-{number}": build_rss(
        f"<title>{title}</title><link>https://news-{number}.example/ferry</link>"
        f"<description>{f'Report {number}. ' * 20}</description>"
        "<pubDate>Fri, 08 Jan 2027 11:00:00 GMT</pubDate>"
    )
    for number, title in enumerate(FERRY_TITLES, start=1)
}

VALID_BODIES = {
    **LAYER_BODIES,
    **NEWS_BODIES,
    "seattle-fire": feeds.encode_rows(feeds.build_seattle_call()),
    "austin-fire": feeds.encode_rows(feeds.build_austin_call()),
    "austin-traffic": feeds.encode_rows(
        feeds.build_austin_call(traffic_report_id="A2", issue_reported="Crash Urgent")
    ),
    "chp": feeds.build_chp_document(feeds.build_chp_log()),
    "caltrans-cctv": feeds.build_caltrans_document(),
    # No incident is near either camera, so no job requests their images.
    "austin-cameras": feeds.encode_rows(
        feeds.build_austin_camera(
            "http://127.0.0.1/1.jpg", location={"type": "Point", "coordinates": [-97.8, 30.4]}
        )
    ),
    "signal-readings": b"date,hour_utc,level\n2025-01-08,3,42\n",
}
"""By source name, which is the path of the source's URL."""

DOCUMENT_SUBPATHS = {
    "ucdp-candidate": ["/GEDEvent_v26_0_12.csv"],
    "eia-pipelines": [f"/{name}/FeatureServer/0/query" for name in SERVICE_NAMES],
}


def serve_all_sources(upstream, data_directory):
    """Serve the valid documents, and return the settings with which no job leaves loopback."""
    for name, body in VALID_BODIES.items():
        serve_source_body(upstream, name, body)
    news_catalogue = data_directory / "outlets.tsv"
    write_catalogue(news_catalogue, [build_loopback_feed(upstream, name) for name in NEWS_BODIES])
    channel_catalogue = data_directory / "channels.tsv"
    stream_url = upstream.set_response("/live.m3u8", build_media_playlist())
    channel_catalogue.write_bytes(build_catalogue({"stream_url": stream_url}))
    units_page = feeds.build_units_page(feeds.build_page_row())
    return {
        "source_urls": {name: upstream.get_url(f"/{name}") for name in IMPORTABLE_SOURCES},
        "news_catalogue": news_catalogue,
        "channel_catalogue": channel_catalogue,
        "seattle_units_url": upstream.set_response("/seattle-units", units_page),
    }


def build_loopback_feed(upstream, name):
    return build_feed(
        outlet=name,
        domain=f"{name}.example",
        owner_group=name,
        feed_url=upstream.get_url(f"/{name}"),
    )


def serve_source_body(upstream, name, body, **options):
    for subpath in DOCUMENT_SUBPATHS.get(name, [""]):
        upstream.set_response(f"/{name}{subpath}", body, **options)


def get_source(context, name):
    sources = get_enabled_sources(context)
    return next(source for source in sources if urlsplit(source.url).path == f"/{name}")


async def poll_sources(context, names):
    """Poll the named sources, whether or not they are due."""
    async with context.begin_transaction() as session:
        await session.exec(update(SourceState).values(next_poll_at=context.services.clock.now()))
    await poll_due_sources(context, [get_source(context, name) for name in names])
