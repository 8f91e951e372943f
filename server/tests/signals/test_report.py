from datetime import UTC, date, datetime, timedelta

from tripoint.signals.report import build_report
from tripoint.signals.schemas import Reading, UsualRange

# 02:00 in Washington.
NOW = datetime(2027, 1, 8, 7, tzinfo=UTC)


def build_daily_readings(levels, last_time=NOW):
    """Return one reading a day, ending at `last_time`. A level of None is a missing day."""
    times = [last_time - timedelta(days=age) for age in reversed(range(len(levels)))]
    return [
        Reading(date=time.date(), hour_utc=time.hour, level=level)
        for time, level in zip(times, levels, strict=True)
        if level is not None
    ]


def test_newest_reading_is_current_for_three_hours():
    report = build_report(build_daily_readings([30, 72]), NOW + timedelta(hours=2, minutes=59))

    assert report.current.level == 72


def test_older_reading_is_not_current():
    assert build_report(build_daily_readings([72]), NOW + timedelta(hours=3)).current is None


def test_readings_cover_fourteen_days():
    report = build_report(build_daily_readings(range(20)), NOW)

    assert [reading.level for reading in report.readings] == list(range(6, 20))


def test_missing_day_is_a_gap_and_zero_is_a_level():
    [series] = build_report(build_daily_readings([0, None, 72]), NOW).series

    assert [point.level for point in series.points] == [None] * 11 + [0, None, 72]


def test_series_ends_at_the_last_local_occurrence_of_its_hour():
    [series] = build_report(build_daily_readings([40], NOW - timedelta(hours=3)), NOW).series

    assert (series.local_hour, series.points[-1].local_date) == (23, date(2027, 1, 7))


def test_series_keep_the_hours_of_a_night_together():
    readings = [Reading(date=NOW.date(), hour_utc=hour, level=40) for hour in (4, 5, 6)]

    assert [series.local_hour for series in build_report(readings, NOW).series] == [23, 0, 1]


def test_usual_range_is_the_middle_eighty_percent_of_earlier_readings():
    report = build_report(build_daily_readings([*range(20, 41, 2), 100]), NOW)

    assert report.usual_range == UsualRange(low=22, high=38, sample_count=11)


def test_usual_range_needs_seven_earlier_readings():
    assert build_report(build_daily_readings([30] * 7), NOW).usual_range is None


def test_usual_range_ignores_other_hours():
    dinner_readings = build_daily_readings([90] * 10, NOW - timedelta(hours=7))
    readings = sorted(
        dinner_readings + build_daily_readings([20] * 10), key=lambda reading: reading.recorded_at
    )

    assert build_report(readings, NOW).usual_range.high == 20


def test_usual_range_ignores_readings_older_than_eight_weeks():
    assert build_report(build_daily_readings([90] * 30 + [20] * 56), NOW).usual_range.high == 20


def test_usual_range_follows_the_local_hour_across_daylight_saving():
    winter_midnight = datetime(2027, 3, 13, 5, tzinfo=UTC)
    summer_midnight = datetime(2027, 3, 15, 4, tzinfo=UTC)
    readings = [
        *build_daily_readings([20] * 10, winter_midnight),
        *build_daily_readings([60], summer_midnight),
    ]

    assert build_report(readings, summer_midnight).usual_range.sample_count == 10
