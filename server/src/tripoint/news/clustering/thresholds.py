"""The similarity thresholds that depend on how much news the index holds."""

import math
from dataclasses import dataclass
from datetime import timedelta

from tripoint.news.clustering.index import StoryIndex

MATCH_WINDOW = timedelta(hours=24)
"""The longest time between a headline and the headline that it matches."""


@dataclass(frozen=True)
class Thresholds:
    join_agreement: float
    """The agreement with a verified story's quorum that an article needs to join the story."""
    min_agreement: float
    """The agreement that three articles need to verify a story."""
    firm_agreement: float
    """Below it, three articles that agree better take over the verification."""


QUIET_THRESHOLDS = Thresholds(join_agreement=-math.inf, min_agreement=0, firm_agreement=0.1)
BUSY_THRESHOLDS = Thresholds(join_agreement=0.15, min_agreement=0.42, firm_agreement=0.7)

BUSY_CLUSTER_COUNT = 400
"""From this size, an index holds several events for each name, and many are alike by chance."""


def get_thresholds(index: StoryIndex) -> Thresholds:
    return BUSY_THRESHOLDS if len(index.clusters) >= BUSY_CLUSTER_COUNT else QUIET_THRESHOLDS
