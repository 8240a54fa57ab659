import pytest

from journal_api.editions.sources import SourceResolver


@pytest.fixture
def source_directory(tmp_path):
    directory = tmp_path / "sources"
    directory.mkdir()
    return directory


@pytest.fixture
def pack_directory(tmp_path):
    return tmp_path / "packs"


@pytest.fixture
def resolver(source_directory, tmp_path):
    return SourceResolver([source_directory], cache_directory=tmp_path / "cache")
