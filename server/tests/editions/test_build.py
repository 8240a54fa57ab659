from pathlib import Path

import pytest

from journal_api.editions import build, builder, versification
from journal_api.editions.build import build_packs, main
from journal_api.editions.builder import build_pack, is_pack_current
from tests.editions.factories import SOURCE_CONTENT, create_entry, create_source

ENTRY = create_entry()
UNAVAILABLE_ENTRY = create_entry(id="en-absent", sources=[create_source(file_name="absent.tsv")])
CORRUPT_ENTRY = create_entry(id="en-corrupt", sources=[create_source(b"other content")])


@pytest.fixture(autouse=True)
def source_path(source_directory):
    path = source_directory / "source.tsv"
    path.write_bytes(SOURCE_CONTENT)
    return path


@pytest.fixture
def pack_path(resolver, pack_directory):
    return build_pack(ENTRY, resolver, pack_directory)


@pytest.fixture
def command_environment(monkeypatch, pack_directory):
    monkeypatch.setattr(build, "load_catalog", lambda: [ENTRY, create_entry(id="en-other")])
    monkeypatch.setenv("PACK_DIRECTORY", str(pack_directory))
    monkeypatch.delenv("EDITION_SOURCE_DIRECTORY", raising=False)


def list_pack_ids(pack_directory):
    return sorted(path.stem for path in pack_directory.glob("*.zip"))


@pytest.mark.usefixtures("pack_path")
class TestExistingPack:
    def test_is_skipped_without_its_source(self, resolver, pack_directory, source_path, capsys):
        source_path.unlink()

        assert build_packs([ENTRY], resolver, pack_directory) == 0
        assert capsys.readouterr().out == "[1/1] en-test: current\n"

    @pytest.mark.parametrize("change", [{"name": "New"}, {"sources": [create_source(b"new")]}])
    def test_is_stale_after_a_catalog_change(self, pack_directory, change):
        assert not is_pack_current(create_entry(**change), pack_directory)

    def test_is_stale_after_a_table_change(self, pack_directory, tmp_path, monkeypatch):
        (tmp_path / "en-test.txt").write_text("JHN 11:35 = JHN 11:36")
        monkeypatch.setattr(versification, "TABLE_DIRECTORY", tmp_path)

        assert not is_pack_current(ENTRY, pack_directory)

    def test_is_stale_after_a_builder_change(self, pack_directory, tmp_path, monkeypatch):
        (tmp_path / "builder.py").write_text("# changed")
        monkeypatch.setattr(builder, "BUILDER_DIRECTORY", tmp_path)

        assert not is_pack_current(ENTRY, pack_directory)

    def test_is_stale_after_truncation(self, pack_directory, pack_path):
        pack_path.write_bytes(pack_path.read_bytes()[:-1])

        assert not is_pack_current(ENTRY, pack_directory)

    def test_is_removed_when_stale_and_unbuildable(self, resolver, pack_directory, source_path):
        source_path.unlink()

        build_packs([create_entry(version=2)], resolver, pack_directory)

        assert list_pack_ids(pack_directory) == []

    def test_is_intact_after_a_failed_write(self, resolver, pack_directory, monkeypatch):
        def write_partially(path, content):
            path.write_text("partial")
            raise OSError("No space left on device")

        original_files = {path: path.read_bytes() for path in pack_directory.iterdir()}
        monkeypatch.setattr(Path, "write_bytes", write_partially)

        with pytest.raises(OSError, match="No space"):
            build_pack(ENTRY, resolver, pack_directory)
        assert {path: path.read_bytes() for path in pack_directory.iterdir()} == original_files


@pytest.mark.parametrize("failing_entry", [UNAVAILABLE_ENTRY, CORRUPT_ENTRY])
def test_names_a_failed_edition_and_builds_the_others(
    resolver, pack_directory, capsys, failing_entry
):
    build_packs([failing_entry, ENTRY], resolver, pack_directory)

    assert f"{failing_entry.id}: not built" in capsys.readouterr().out
    assert list_pack_ids(pack_directory) == ["en-test"]


@pytest.mark.parametrize(
    ("entries", "expected_exit_code"),
    [
        pytest.param([ENTRY, UNAVAILABLE_ENTRY], 0, id="one source unavailable"),
        pytest.param([ENTRY, CORRUPT_ENTRY], 1, id="one source corrupt"),
        pytest.param([UNAVAILABLE_ENTRY], 1, id="no pack at all"),
    ],
)
def test_returns_the_exit_code(resolver, pack_directory, entries, expected_exit_code):
    assert build_packs(entries, resolver, pack_directory) == expected_exit_code


@pytest.mark.usefixtures("command_environment")
class TestCommand:
    def test_builds_only_the_named_editions(self, source_directory, pack_directory):
        main(["--source-directory", str(source_directory), "en-other"])

        assert list_pack_ids(pack_directory) == ["en-other"]

    def test_reads_edition_source_directory(self, source_directory, pack_directory, monkeypatch):
        monkeypatch.setenv("EDITION_SOURCE_DIRECTORY", str(source_directory))

        main([])

        assert list_pack_ids(pack_directory) == ["en-other", "en-test"]

    def test_refuses_an_unknown_edition_id(self, capsys):
        with pytest.raises(SystemExit, match="2"):
            main(["xx-unknown"])

        assert "unknown edition xx-unknown" in capsys.readouterr().err
