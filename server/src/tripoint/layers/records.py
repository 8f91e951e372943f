"""What the parsers of map sources return."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import Annotated, TypeVar

from pydantic import BaseModel, Field

from tripoint.geography.geometry import Geometry, Position
from tripoint.layers.definitions import LayerId
from tripoint.layers.details import FeatureDetails
from tripoint.layers.severity import Severity
from tripoint.layers.values import RequiredText, Text, Timestamp

FeatureId = Annotated[str, Field(pattern=r"^[a-z_]+:[^\x00\s/?#%]+$", max_length=250)]

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT", bound=Hashable)


class LayerRecord(BaseModel):
    updated_at: Timestamp | None = None
    """None if the publisher does not say."""
    ends_at: Timestamp | None = None
    """When the record is over, even if the publisher still lists it."""


class FeatureRecord(LayerRecord):
    id: FeatureId
    alias_ids: list[Text] = []
    """Other ids that the publisher has used for the same feature."""
    layer_id: LayerId
    dataset: str = ""
    """Set by a source that comes as several files, so that one file replaces only its own."""
    title: RequiredText
    severity: Severity
    geometry: Geometry
    anchor: Position | None = None
    """Replaces the position that is computed from `geometry`."""
    country_codes: list[str] = []
    """ISO alpha-2 codes, in addition to those that are found from `geometry`."""
    started_at: Timestamp | None = None
    details: FeatureDetails


def group_items(
    items: Iterable[ItemT], get_key: Callable[[ItemT], KeyT]
) -> dict[KeyT, list[ItemT]]:
    groups: dict[KeyT, list[ItemT]] = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return dict(groups)
