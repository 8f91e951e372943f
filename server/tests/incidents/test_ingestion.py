from datetime import UTC, datetime

import pytest
from aiohttp import web
from sqlalchemy import event

from tests.support.dispatch_feeds import (
    build_austin_call,
    build_chp_document,
    build_chp_log,
    build_page_row,
    build_seattle_call,
    build_units_page,
    encode_rows,
)
from tripoint.incidents.tables import Incident

EXCLUDED_LOG = build_chp_log("C9", LogType="1125-Traffic Hazard")


def list_event_kinds(incident):
    return [entry["kind"] for entry in incident["timeline"]]


async def test_a_seattle_call_is_joined_with_its_units(driver):
    await driver.poll_seattle(build_page_row("E10 L1"))

    expected = {
        "type": "fire",
        "status": "active",
        "address": "1200 block of Harbor Ave SW",
        "lat": 47.591,
        "lon": -122.383,
        "startedAt": "2027-01-08T11:50:00Z",
        "units": ["Engine 10", "Ladder 1"],
    }
    assert expected.items() <= (await driver.get_incident()).items()


async def test_a_page_row_without_a_position_is_not_stored(driver):
    await driver.poll_seattle(build_page_row(call_id="F2"))

    assert [row.external_id for row in await driver.list_rows(Incident)] == ["F1"]


async def test_a_seattle_call_is_stored_while_the_units_page_is_down(driver):
    await driver.poll_source("seattle-fire", encode_rows(build_seattle_call()))

    assert (await driver.get_incident())["units"] == []


async def test_repeating_a_poll_adds_no_timeline_entry(driver, incident_id, premium_user):
    await driver.poll_seattle(build_page_row("E10 L1"))

    assert list_event_kinds(await driver.get_incident(premium_user)) == ["dispatched"]


async def test_added_units_become_a_timeline_entry(driver, incident_id):
    await driver.poll_seattle(build_page_row("E10 L1 B2"))

    entry = (await driver.get_incident())["timeline"][0]
    assert (entry["kind"], entry["units"]) == ("units_assigned", ["Battalion 2"])


async def test_a_large_response_raises_the_severity(driver, incident_id):
    await driver.poll_seattle(build_page_row(" ".join(f"E{number}" for number in range(1, 21))))

    entry = (await driver.get_incident())["timeline"][0]
    assert (entry["kind"], entry["severity"]) == ("severity_changed", "critical")


async def test_a_changed_call_type_updates_the_same_incident(driver):
    await driver.poll_source("chp", build_chp_document(build_chp_log()))

    await driver.poll_source("chp", build_chp_document(build_chp_log(LogType="CFIRE-Car Fire")))

    incident = await driver.get_incident()
    assert incident["type"] == "fire"
    assert list_event_kinds(incident) == ["severity_changed", "reclassified", "dispatched"]


async def test_a_call_reclassified_as_medical_is_removed(driver, client, incident_id):
    await driver.poll_seattle(build_page_row(call_type="Medic Response"))

    assert (await client.get(f"/incidents/{incident_id}")).status_code == 404


async def test_the_first_chp_arrival_is_on_the_timeline(driver):
    log = build_chp_log(unit_entries=[("3:58AM", "Unit At Scene"), ("3:55AM", "Unit At Scene")])

    await driver.poll_source("chp", build_chp_document(log))

    entry = (await driver.get_incident())["timeline"][0]
    assert (entry["kind"], entry["occurredAt"]) == ("arrived", "2027-01-08T11:55:00Z")


async def test_seattle_closes_an_incident_on_its_units_page(driver, incident_id):
    await driver.poll_seattle(build_page_row(status="closed"))

    assert (await driver.get_incident())["status"] == "closed"


async def test_seattle_closes_an_incident_on_the_previous_days_page(driver, upstream, clock):
    call = build_seattle_call(datetime="2027-01-07T23:50:00.000")
    clock.set_time(datetime(2027, 1, 8, 7, 59, 30, tzinfo=UTC))
    await driver.poll_seattle(build_page_row(time="1/7/2027 11:50:00 PM"), **call)

    async def serve_page(request):
        rows = [build_page_row(status="closed")] if request.query["incDate"] == "1/7/2027" else []
        return web.Response(body=build_units_page(*rows))

    upstream.set_handler("/seattle-units", serve_page)
    await driver.poll_source("seattle-fire", encode_rows(call))

    assert (await driver.get_incident())["status"] == "closed"


async def test_a_truncated_units_page_closes_nothing(driver, upstream, incident_id):
    page = build_units_page(build_page_row("E10", status="closed"), build_page_row("L1"))
    upstream.set_response("/seattle-units", page[:-200])

    await driver.poll_source("seattle-fire", encode_rows(build_seattle_call()))

    assert (await driver.get_incident())["status"] == "active"


async def test_austin_closes_an_incident_at_its_status_time(driver):
    await driver.poll_source("austin-fire", encode_rows(build_austin_call()))

    archived_call = build_austin_call(traffic_report_status="ARCHIVED")
    await driver.poll_source("austin-fire", encode_rows(archived_call))

    assert (await driver.get_incident())["closedAt"] == "2027-01-08T11:58:00Z"


async def test_absence_from_austins_feed_closes_nothing(driver):
    await driver.poll_source("austin-fire", encode_rows(build_austin_call()))

    await driver.poll_source("austin-fire", encode_rows())

    assert (await driver.get_incident())["status"] == "active"


async def test_absence_from_the_chp_feed_closes_an_incident(driver):
    await driver.poll_source("chp", build_chp_document(build_chp_log()))

    await driver.poll_source("chp", build_chp_document(EXCLUDED_LOG))

    assert (await driver.get_incident())["status"] == "closed"


async def test_a_chp_log_that_returns_reopens_its_incident(driver):
    for log in (build_chp_log(), EXCLUDED_LOG, build_chp_log()):
        await driver.poll_source("chp", build_chp_document(log))

    assert list_event_kinds(await driver.get_incident()) == ["reopened", "closed", "dispatched"]


@pytest.mark.parametrize(
    ("body", "status"),
    [
        pytest.param(b"", 503, id="failed"),
        pytest.param(b"<html><body>Maintenance</body></html>", 200, id="HTML"),
        pytest.param(build_chp_document(), 200, id="empty"),
        pytest.param(build_chp_document(EXCLUDED_LOG, build_chp_log())[:-60], 200, id="truncated"),
        pytest.param(
            build_chp_document(EXCLUDED_LOG, build_chp_log(LATLON="0:0")), 200, id="malformed log"
        ),
    ],
)
async def test_a_faulty_chp_poll_closes_nothing(driver, body, status):
    await driver.poll_source("chp", build_chp_document(build_chp_log()))

    await driver.poll_source("chp", body, status=status)

    assert (await driver.get_incident())["status"] == "active"


async def test_a_call_listed_twice_is_stored_once(driver):
    await driver.poll_source("austin-fire", encode_rows(build_austin_call(), build_austin_call()))

    assert len(await driver.list_rows(Incident)) == 1


async def test_the_query_count_of_a_poll_does_not_grow_with_its_calls(driver, context):
    statements = []
    engine = context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))

    async def count_poll_queries(prefix, call_count):
        calls = [
            build_austin_call(traffic_report_id=f"{prefix}{index}") for index in range(call_count)
        ]
        statements.clear()
        await driver.poll_source("austin-fire", encode_rows(*calls))
        return len(statements)

    await driver.poll_source("austin-fire", encode_rows())

    assert await count_poll_queries("A", 2) == await count_poll_queries("B", 100)
