"""The order of the Top list."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

SOURCE_HALF_LIFE = timedelta(hours=8)
"""A source of this age weighs half as much as one that has just published."""


def compute_rank_score(source_times: Sequence[datetime]) -> float:
    """Return the base-2 logarithm of the decayed source count, measured from the Unix epoch.

    Every story decays at the same rate, so the order holds without rewriting any score.
    """
    latest_time = max(source_times)
    weight = sum(2 ** ((time - latest_time) / SOURCE_HALF_LIFE) for time in source_times)
    return math.log2(weight) + latest_time.timestamp() / SOURCE_HALF_LIFE.total_seconds()
