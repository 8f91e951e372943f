from datetime import UTC, datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tripoint.notifications.schedule import compute_next_notification
from tripoint.notifications.schemas import get_timezone_names

LOCAL_TIMES = st.times().map(lambda time: f"{time:%H:%M}")
TIMEZONES = st.sampled_from(sorted(get_timezone_names()))
INSTANTS = st.timedeltas(timedelta(0), timedelta(days=3650)).map(
    lambda offset: datetime(2027, 1, 1, tzinfo=UTC) + offset
)


def list_notifications(local_time, timezone, start, notification_count):
    times = [start]
    for _ in range(notification_count):
        times.append(compute_next_notification(local_time, timezone, times[-1]))
    return times[1:]


def test_repeated_time_is_due_only_at_its_first_occurrence():
    times = list_notifications("01:30", "America/New_York", datetime(2027, 11, 7, tzinfo=UTC), 2)

    assert [f"{time:%d %H:%M}" for time in times] == ["07 05:30", "08 06:30"]


def test_skipped_time_is_due_once_that_morning():
    times = list_notifications("02:30", "America/New_York", datetime(2027, 3, 14, tzinfo=UTC), 2)

    assert [f"{time:%d %H:%M}" for time in times] == ["14 07:30", "15 06:30"]


@seed(1)
@settings(deadline=None, max_examples=300)
@given(LOCAL_TIMES, TIMEZONES, INSTANTS)
def test_first_notification_is_within_a_day(local_time, timezone, start):
    delay = compute_next_notification(local_time, timezone, start) - start

    assert timedelta(0) < delay <= timedelta(hours=26)


@seed(2)
@settings(deadline=None, max_examples=150)
@given(LOCAL_TIMES, TIMEZONES, INSTANTS)
def test_no_day_of_a_year_is_skipped_or_repeated(local_time, timezone, start):
    times = list_notifications(local_time, timezone, start, 366)

    for earlier, later in pairwise(times):
        assert timedelta(hours=22) <= later - earlier <= timedelta(hours=26)


@seed(3)
@settings(deadline=None, max_examples=150)
@given(LOCAL_TIMES, TIMEZONES, INSTANTS)
def test_local_time_holds_unless_the_clocks_went_forward(local_time, timezone, start):
    zone = ZoneInfo(timezone)

    for time in list_notifications(local_time, timezone, start, 366):
        local_datetime = time.astimezone(zone)
        previous_offset = (time - timedelta(hours=2)).astimezone(zone).utcoffset()
        assert (
            f"{local_datetime:%H:%M}" == local_time or local_datetime.utcoffset() > previous_offset
        )
