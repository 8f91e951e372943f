import pytest

from tripoint.incidents.radio.privacy import find_personal_detail, redact_house_numbers
from tripoint.incidents.radio.transcripts import parse_transcript


@pytest.mark.parametrize(
    "transcript",
    [
        "0:00 On scene\n0:07 Smoke showing",
        "\ufeff[00:00] On scene\r\n\r\n[00:07]Smoke   showing\r\n",
        "0:00 - On scene\n  0:07.0\tSmoke showing",
        "00:00:00 On scene\n00:00:07 Smoke showing",
    ],
)
def test_timed_lines_parse_as_people_write_them(transcript):
    assert parse_transcript(transcript, duration_s=10) == [
        {"start_s": 0, "text": "On scene"},
        {"start_s": 7, "text": "Smoke showing"},
    ]


def test_untimed_lines_share_the_duration_by_length():
    segments = parse_transcript("abc\nd", duration_s=8)

    assert [segment["start_s"] for segment in segments] == [0, 6]


def test_decreasing_times_are_refused():
    with pytest.raises(ValueError, match="0:02"):
        parse_transcript("0:07 Second\n0:02 First", duration_s=10)


@pytest.mark.parametrize(
    "text",
    [
        "We have one PATIENT.",
        "A sixty-year-old with chest pain.",
        "34 y/o, alert.",
        "He is not breathing, starting CPR.",
        "One victim with burns to both arms.",
        "Run a plate for me.",
        "The caller's number is 555-0134.",
    ],
)
def test_personal_details_are_detected(text):
    assert find_personal_detail(text) is not None


@pytest.mark.parametrize(
    "text",
    ["Crews need breathing apparatus.", "The search found no one inside.", "Medic 1 staging."],
)
def test_ordinary_radio_traffic_has_no_personal_detail(text):
    assert find_personal_detail(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Respond to 1246 Harbor Avenue.", "Respond to 1200 block of Harbor Avenue."),
        ("Respond to 1246 Broadway.", "Respond to 1200 block of Broadway."),
        ("respond to 1246 harbor avenue", "respond to 1200 block of harbor avenue"),
        ("Engine 10, 5012 North 3rd St", "Engine 10, 5000 block of North 3rd St"),
        ("Engine 110, Harbor Avenue.", "Engine 110, Harbor Avenue."),
        ("Lay 250 feet down the road.", "Lay 250 feet down the road."),
    ],
)
def test_only_house_numbers_are_reduced_to_the_block(text, expected):
    [segment] = redact_house_numbers([{"start_s": 0, "text": text}])

    assert segment["text"] == expected
