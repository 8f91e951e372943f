"""Ids on which GDACS and EONET agree, so that one hazard is one feature."""

from tripoint.layers.definitions import LayerId, build_feature_id
from tripoint.layers.values import build_slug

GENERIC_VOLCANO_WORDS = frozenset({"mount", "mt", "volcan", "volcano"})


def build_storm_id(name: str) -> str:
    return build_feature_id(LayerId.STORMS, build_slug(name))


def build_volcano_id(name: str) -> str:
    words = (word for word in build_slug(name).split("-") if word not in GENERIC_VOLCANO_WORDS)
    return build_feature_id(LayerId.VOLCANOES, "-".join(words))
