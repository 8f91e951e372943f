import pytest

from tests.support.sources import serve_all_sources


@pytest.fixture
def settings_overrides(upstream, tmp_path):
    return serve_all_sources(upstream, tmp_path)
