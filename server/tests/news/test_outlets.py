import pytest

from tests.support.articles import build_feed
from tripoint.news.outlets import load_feeds

HEADER = "Outlet;Domain;Feed URL;Language;Country;Category hint;Owner group;Kind\r\n"
ROW = "Meridian Post;Meridian.example;https://meridian.example/feed;EN;us;General;Meridian ;private"


def test_catalogue_saved_by_a_spreadsheet_equals_a_clean_one(tmp_path):
    path = tmp_path / "outlets.csv"
    path.write_bytes(f"{HEADER}{ROW}\r\n;;;;;;;\r\n".encode("utf-8-sig"))

    assert load_feeds(path) == [build_feed()]


def test_catalogue_without_feeds_is_refused(tmp_path):
    path = tmp_path / "outlets.csv"
    path.write_text(HEADER)

    with pytest.raises(ValueError, match="no rows"):
        load_feeds(path)
