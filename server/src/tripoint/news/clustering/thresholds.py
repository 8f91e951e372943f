"""The similarity thresholds that depend on how much news the index holds."""

from dataclasses import dataclass

from tripoint.news.clustering.index import StoryIndex


@dataclass(frozen=True)
class Thresholds:
    match_cosine: float
    """Rejects a headline or a pending story that resembles only an outlying member of a story."""
    direct_agreement: float
    """The agreement that two plain reports of the same action need to verify a story."""
    indirect_agreement: float
    """The agreement that any other pair needs."""
    delay_penalty: float
    """Added to both over 24 hours, because a later headline is more often about a later event."""


QUIET_THRESHOLDS = Thresholds(
    match_cosine=0.29, direct_agreement=0.28, indirect_agreement=0.35, delay_penalty=0.1
)
BUSY_THRESHOLDS = Thresholds(
    match_cosine=0.4, direct_agreement=0.4, indirect_agreement=0.6, delay_penalty=0.2
)

BUSY_CLUSTER_COUNT = 400
"""From this size, an index holds several events for each name, and many are alike by chance."""


def get_thresholds(index: StoryIndex) -> Thresholds:
    return BUSY_THRESHOLDS if len(index.clusters) >= BUSY_CLUSTER_COUNT else QUIET_THRESHOLDS
