from datetime import UTC, datetime, timedelta

import pytest

from tripoint.ingestion.backoff import compute_backoff, parse_retry_after

NOW = datetime(2027, 1, 8, 12, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("failure_count", "expected_minutes"), [(1, 2), (2, 4), (3, 8), (6, 60), (10_000, 60)]
)
def test_backoff_doubles_up_to_one_hour(failure_count, expected_minutes):
    backoff = compute_backoff(timedelta(minutes=2), failure_count)

    assert backoff == timedelta(minutes=expected_minutes)


def test_daily_source_is_retried_within_minutes():
    assert compute_backoff(timedelta(days=1), 1) == timedelta(minutes=2)


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("120", 120),
        ("Fri, 08 Jan 2027 12:10:00 GMT", 600),
        ("Fri, 08 Jan 2027 11:00:00 GMT", 0),
        ("9" * 400, 24 * 3600),
        ("soon", 0),
        (None, 0),
    ],
)
def test_retry_after_is_parsed(header, expected_seconds):
    assert parse_retry_after(header, NOW) == timedelta(seconds=expected_seconds)
