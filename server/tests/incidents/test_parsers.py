from datetime import datetime

import pytest

from tests.support import dispatch_feeds as feeds
from tripoint.incidents.feeds.austin import parse_reports
from tripoint.incidents.feeds.cameras import parse_caltrans_cameras
from tripoint.incidents.feeds.chp import parse_logs
from tripoint.incidents.feeds.records import resolve_source_time
from tripoint.incidents.feeds.seattle import parse_call_list, parse_units_page
from tripoint.ingestion.catalogue import FILE_PARSERS


def parse_seattle_call(**overrides):
    return parse_call_list(feeds.encode_rows(feeds.build_seattle_call(**overrides))).records


def parse_chp_log(*arguments, **overrides):
    log = feeds.build_chp_log(*arguments, **overrides)
    return parse_logs(feeds.build_chp_document(log)).records


@pytest.mark.parametrize(
    ("call_type", "expected"),
    [
        ("Car Fire Freeway", ["fire"]),
        ("MVI Freeway", ["crash"]),
        ("Natur Gas Outside", ["hazmat"]),
        ("WATER RESCUE MAJOR", ["rescue"]),
        ("Wires Down", ["other"]),
        ("Aid Response", []),
        ("Medic Response", []),
        ("Auto Fire Alarm", []),
        ("A type introduced tomorrow", []),
    ],
)
def test_seattle_call_types_are_mapped_by_allowlist(call_type, expected):
    assert [record.type for record in parse_seattle_call(type=call_type)] == expected


@pytest.mark.parametrize(
    ("issue", "expected"),
    [
        ("BOXL- Structure Fire", ["fire"]),
        ("AUTO - Auto Fire", ["fire"]),
        ("AUTO/ PED", ["crash"]),
        ("ALERT2H - Aircraft Emergency", ["aviation"]),
        ("CO - Carbon Monoxide Alarm", []),
        ("Traffic Hazard", []),
    ],
)
def test_austin_call_types_match_the_whole_code(issue, expected):
    result = parse_reports(feeds.encode_rows(feeds.build_austin_call(issue_reported=issue)))

    assert [record.type for record in result.records] == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"latitude": "0"},
        {"latitude": "NaN"},
        {"longitude": "1e999"},
        {"published_date": "0001-01-01T00:00:00+14:00"},
        {"address": None},
        {"traffic_report_id": "\x00"},
    ],
)
def test_a_malformed_record_is_skipped_and_counted(overrides):
    calls = [feeds.build_austin_call(**overrides), feeds.build_austin_call(traffic_report_id="A2")]

    result = parse_reports(feeds.encode_rows(*calls))

    assert ([record.external_id for record in result.records], len(result.errors)) == (["A2"], 1)


def test_unstorable_characters_are_removed_from_an_address():
    [record] = parse_seattle_call(address="Oak\x00 St\ud800")

    assert record.address == "Oak St"


@pytest.mark.parametrize(
    ("local_time", "now", "expected"),
    [
        ("2027-01-08T03:50", "2027-01-08T12:00Z", "2027-01-08T11:50Z"),
        ("2027-07-08T03:50", "2027-07-08T12:00Z", "2027-07-08T10:50Z"),
        ("2027-03-14T03:05", "2027-03-14T10:10Z", "2027-03-14T10:05Z"),
        ("2027-11-07T01:30", "2027-11-07T08:40Z", "2027-11-07T08:30Z"),
        ("2027-11-07T01:30", "2027-11-07T09:40Z", "2027-11-07T09:30Z"),
    ],
)
def test_local_times_convert_across_daylight_saving(local_time, now, expected):
    [record] = parse_seattle_call(datetime=local_time)

    started_at = resolve_source_time(record.started_at, datetime.fromisoformat(now))

    assert started_at == datetime.fromisoformat(expected)


def test_the_units_of_several_page_rows_are_merged_into_readable_names():
    page = feeds.build_units_page(feeds.build_page_row("B2 E10"), feeds.build_page_row("E10 E2 X7"))

    [record] = parse_units_page(page).records

    assert record.units == ["Engine 2", "Engine 10", "Battalion 2", "Unit X7"]


def test_an_incident_is_active_while_any_of_its_page_rows_is():
    page = feeds.build_units_page(feeds.build_page_row(status="closed"), feeds.build_page_row())

    assert parse_units_page(page).records[0].status == "active"


@pytest.mark.parametrize("prefix", [b"", b"\r\n", b"\xef\xbb\xbf"])
@pytest.mark.parametrize(
    "document",
    [feeds.build_units_page(feeds.build_page_row()), feeds.encode_rows(feeds.build_seattle_call())],
    ids=["units page", "call list"],
)
def test_either_saved_seattle_document_parses(prefix, document):
    [record] = FILE_PARSERS["seattle-fire"](prefix + document).records

    assert record.external_id == "F1"


def test_chp_free_text_is_not_in_the_record():
    [record] = parse_chp_log(detail="PLATE 0SECRET0", LocationDesc="SECRET NAME")

    assert "SECRET" not in record.model_dump_json().upper()


def test_a_chp_position_is_in_microdegrees_north_and_west():
    [record] = parse_chp_log(LATLON="37793100:122266400")

    assert (record.lat, record.lon) == (37.7931, -122.2664)


def test_a_tow_truck_duplicate_of_a_chp_log_is_dropped():
    assert parse_chp_log("270108GGFSP0001") == []


def test_truncated_chp_xml_keeps_its_complete_logs():
    document = feeds.build_chp_document(feeds.build_chp_log("C1"), feeds.build_chp_log("C2"))

    result = parse_logs(document[:-60])

    assert ([record.external_id for record in result.records], result.is_complete) == (
        ["C1"],
        False,
    )


def test_a_caltrans_camera_name_omits_the_camera_number():
    [camera] = parse_caltrans_cameras(feeds.build_caltrans_document()).records

    assert camera.name == "I-5 at Oak St"


def test_a_caltrans_camera_out_of_service_is_dropped():
    assert parse_caltrans_cameras(feeds.build_caltrans_document(in_service="false")).records == []
