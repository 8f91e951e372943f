from dataclasses import replace
from datetime import date, timedelta

import pytest

from tripoint.ingestion.catalogue import IMPORTABLE_SOURCES
from tripoint.ingestion.polling import import_records
from tripoint.live.changes import get_published_topics
from tripoint.signals.jobs import delete_expired_readings
from tripoint.signals.store import load_readings, store_readings

UPLOAD_PATH = "/operator/signal-readings"


def build_csv(*rows):
    return "\n".join(["date,hour_utc,level", *rows]).encode()


@pytest.fixture
def upload_rows(client, operator_headers):
    return lambda *rows: client.post(
        UPLOAD_PATH, content=build_csv(*rows), headers=operator_headers
    )


async def fetch_levels(client):
    return [reading["level"] for reading in (await client.get("/signals")).json()["readings"]]


async def test_no_reading_is_invented(client):
    assert (await client.get("/signals")).json() == {
        "current": None,
        "currentUntil": None,
        "localHour": None,
        "usualRange": None,
        "readings": [],
        "series": [],
    }


async def test_uploaded_reading_becomes_current(client, upload_rows):
    await upload_rows("2027-01-08,11,72")

    assert (await client.get("/signals")).json()["current"] == {
        "date": "2027-01-08",
        "hourUtc": 11,
        "level": 72,
        "recordedAt": "2027-01-08T11:00:00Z",
    }


async def test_upload_needs_the_operator_key(client):
    response = await client.post(UPLOAD_PATH, content=build_csv("2027-01-08,11,72"))

    assert response.status_code == 401


async def test_upload_reports_each_refused_row(upload_rows):
    response = await upload_rows("2027-01-08,10,140", "2027-01-08,11,72")

    assert response.json() == {
        "importedCount": 1,
        "refusedCount": 1,
        "errors": ["line 2: level is '140'; expected an integer from 0 to 100"],
    }


async def test_upload_without_a_valid_row_is_refused(upload_rows):
    response = await upload_rows("2027-01-08,10,140")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_readings")


async def test_repeated_hour_replaces_the_stored_reading(client, upload_rows):
    await upload_rows("2027-01-08,10,30", "2027-01-08,11,40")
    assert await fetch_levels(client) == [30, 40]

    await upload_rows("2027-01-08,11,72")

    assert await fetch_levels(client) == [30, 72]


async def test_last_row_for_an_hour_wins_within_a_file(client, upload_rows):
    await upload_rows("2027-01-08,11,40", "2027-01-08,11,72")

    assert await fetch_levels(client) == [72]


async def test_unchanged_readings_publish_nothing(context, upload_rows):
    await upload_rows("2027-01-08,10,30", "2027-01-08,11,72")

    async with context.begin_transaction() as session:
        await store_readings(session, await load_readings(session, date.min))

    assert get_published_topics(session) == set()


async def test_year_of_hourly_readings_is_stored_in_one_upload(context, upload_rows):
    days = [date(2027, 1, 7) - timedelta(days=age) for age in range(365)]

    await upload_rows(*(f"{day},{hour},30" for day in days for hour in range(24)))

    async with context.begin_transaction() as session:
        assert len(await load_readings(session, date.min)) == 365 * 24


async def test_imported_file_is_served(client, context, clock):
    source = replace(IMPORTABLE_SOURCES["signal-readings"], clock=clock)

    await import_records(context, source, source.parse_body(build_csv("2027-01-08,11,72")))

    assert await fetch_levels(client) == [72]


async def test_readings_are_deleted_after_a_year(context, upload_rows):
    await upload_rows("2026-01-07,7,10", "2026-01-08,7,20")

    await delete_expired_readings(context)

    async with context.begin_transaction() as session:
        assert [reading.level for reading in await load_readings(session, date.min)] == [20]
