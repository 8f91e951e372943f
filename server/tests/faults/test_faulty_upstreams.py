"""Faulty bodies, for every source. tests/ingestion covers the faults of the connection."""

import pytest

from tests.support.sources import VALID_BODIES, get_source, poll_sources, serve_source_body
from tests.support.tables import dump_tables
from tripoint.context import open_context
from tripoint.ingestion.catalogue import IMPORTABLE_SOURCES
from tripoint.ingestion.state import get_source_states

SOURCE_NAMES = [*IMPORTABLE_SOURCES, "news-1"]
HEALTHY_SOURCE_NAME = "news-2"

HTML_PAGE = b"<!DOCTYPE html>\n<html>\n<body><h1>Sorry, we are down</h1></body>\n</html>\n"
ENTITIES = "".join(f'<!ENTITY e{level} "{f"&e{level - 1};" * 10}">' for level in range(1, 10))
ENTITY_EXPANSION = (
    f'<?xml version="1.0"?><!DOCTYPE rss [<!ENTITY e0 "text">{ENTITIES}]>'
    '<rss version="2.0"><channel><title>&e9;</title></channel></rss>'
).encode()


@pytest.fixture
async def context(settings, services):
    async with open_context(settings, services) as context:
        yield context


def build_faulty_bodies(source_name):
    valid_body = VALID_BODIES[source_name]
    return {
        "html": HTML_PAGE,
        "empty": b"",
        "truncated": valid_body[: len(valid_body) * 3 // 4],
        "json error": b'{"error": "rate limit exceeded"}',
        "entity expansion": ENTITY_EXPANSION,
    }


async def dump_records(context):
    tables = await dump_tables(context)
    return {name: rows for name, rows in tables.items() if rows and name != "source_state"}


async def get_failure_counts(context):
    async with context.begin_transaction() as session:
        states = await get_source_states(session)
    return {source_id: state.failure_count for source_id, state in states.items()}


@pytest.mark.parametrize("source_name", SOURCE_NAMES)
async def test_faulty_body_keeps_the_last_good_data(context, upstream, source_name):
    await poll_sources(context, [source_name])
    expected = await dump_records(context)
    assert expected

    for fault_name, body in build_faulty_bodies(source_name).items():
        serve_source_body(upstream, source_name, body)
        await poll_sources(context, [source_name])

        assert await dump_records(context) == expected, fault_name


@pytest.mark.parametrize("source_name", SOURCE_NAMES)
async def test_faulty_body_fails_its_source_alone(context, upstream, source_name):
    faulty_bodies = build_faulty_bodies(source_name)

    for failure_count, (fault_name, body) in enumerate(faulty_bodies.items(), start=1):
        serve_source_body(upstream, source_name, body)
        await poll_sources(context, [source_name, HEALTHY_SOURCE_NAME])

        assert await get_failure_counts(context) == {
            get_source(context, source_name).id: failure_count,
            get_source(context, HEALTHY_SOURCE_NAME).id: 0,
        }, fault_name
