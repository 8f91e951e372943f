import pytest

from tripoint.briefs.tables import Brief
from tripoint.geography.regions import RegionId
from tripoint.notifications.messages import build_push_text

BRIEFS = [
    Brief(region_id=region_id, summary="Port {reopens}", period_story_ids=[1, 2, 3])
    for region_id in RegionId
]


@pytest.mark.parametrize("language", ["fr", "es", "de", "pt-BR", "uk"])
@pytest.mark.parametrize("briefs", [BRIEFS[:1], BRIEFS], ids=["single", "all regions"])
def test_title_and_body_are_translated(language, briefs):
    assert set(build_push_text(briefs, language)).isdisjoint(build_push_text(briefs, "en"))


def test_other_language_falls_back_to_english():
    assert build_push_text(BRIEFS[:1], "ja") == ("North America · Daily brief", "Port {reopens}")
