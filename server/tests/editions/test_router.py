import hashlib

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from journal_api.editions.files import write_atomically
from journal_api.editions.pack import MANIFEST_NAME, get_pack_path, serialize_pack
from journal_api.editions.router import create_editions_router
from tests.editions.factories import create_entry, create_scripture

PACK_URL = "/editions/en-kjv/pack"


@pytest.fixture
def client(pack_directory):
    app = FastAPI()
    app.include_router(create_editions_router(pack_directory))
    return TestClient(app)


def write_pack(pack_directory, edition_id="en-kjv", references=("GEN 1:1", "JHN 1:1"), version=1):
    scripture = create_scripture(dict.fromkeys(references, "text"))
    content = serialize_pack(create_entry(id=edition_id, version=version), scripture, {})
    write_atomically(get_pack_path(pack_directory, edition_id), content)
    return content


def list_ids(client):
    return [edition["id"] for edition in client.get("/editions").json()]


def test_lists_a_built_edition_with_its_size_and_hash(client, pack_directory):
    content = write_pack(pack_directory)

    assert client.get("/editions").json() == [
        {
            "id": "en-kjv",
            "name": "Test Edition",
            "abbreviation": "TST",
            "language": "en",
            "direction": "ltr",
            "testaments": ["OT", "NT"],
            "license": "Public domain",
            "attribution": "Test Edition. Public domain.",
            "sizeBytes": len(content),
            "version": 1,
            "sha256": hashlib.sha256(content).hexdigest(),
        }
    ]


def test_requires_caches_to_revalidate_the_list(client):
    assert client.get("/editions").headers["Cache-Control"] == "no-cache"


def test_lists_nothing_before_the_first_build(client):
    assert list_ids(client) == []


def test_lists_editions_in_catalog_order(client, pack_directory):
    write_pack(pack_directory, "ar-svd")
    write_pack(pack_directory, "en-kjv")

    assert list_ids(client) == ["en-kjv", "ar-svd"]


def test_lists_only_the_testaments_that_the_pack_has(client, pack_directory):
    write_pack(pack_directory, references=["JHN 1:1"])

    assert client.get("/editions").json()[0]["testaments"] == ["NT"]


def test_lists_a_rebuilt_pack_without_a_restart(client, pack_directory):
    write_pack(pack_directory)
    client.get("/editions")
    write_pack(pack_directory, references=["JHN 1:1"], version=2)

    assert client.get("/editions").json()[0]["version"] == 2


def test_omits_a_truncated_pack_and_lists_the_others(client, pack_directory):
    write_pack(pack_directory, "ar-svd")
    (pack_directory / "en-kjv.zip").write_bytes(write_pack(pack_directory)[:100])

    assert list_ids(client) == ["ar-svd"]


def test_omits_a_pack_with_corrupt_compressed_data(client, pack_directory):
    content = bytearray(write_pack(pack_directory))
    # The data follows the member's name, and 0xFF is a reserved deflate block type.
    content[content.index(MANIFEST_NAME.encode()) + len(MANIFEST_NAME)] = 0xFF
    (pack_directory / "en-kjv.zip").write_bytes(content)

    assert list_ids(client) == []


def test_omits_a_pack_that_cannot_be_opened(client, pack_directory):
    (pack_directory / "en-kjv.zip").mkdir(parents=True)

    assert list_ids(client) == []


def test_serves_the_pack_with_its_hash_as_the_etag(client, pack_directory):
    content = write_pack(pack_directory)

    response = client.get(PACK_URL)

    assert response.content == content
    assert response.headers["Content-Type"] == "application/zip"
    assert response.headers["ETag"] == f'"{hashlib.sha256(content).hexdigest()}"'


def test_resumes_a_download_of_an_unchanged_pack(client, pack_directory):
    content = write_pack(pack_directory)
    etag = client.get(PACK_URL).headers["ETag"]

    response = client.get(PACK_URL, headers={"Range": "bytes=100-", "If-Range": etag})

    assert (response.status_code, response.content) == (206, content[100:])


def test_restarts_a_download_of_a_changed_pack(client, pack_directory):
    write_pack(pack_directory)
    old_etag = client.get(PACK_URL).headers["ETag"]
    new_content = write_pack(pack_directory, references=["JHN 1:1"])

    response = client.get(PACK_URL, headers={"Range": "bytes=100-", "If-Range": old_etag})

    assert (response.status_code, response.content) == (200, new_content)


def test_refuses_a_range_past_the_end(client, pack_directory):
    content = write_pack(pack_directory)

    assert client.get(PACK_URL, headers={"Range": f"bytes={len(content)}-"}).status_code == 416


@pytest.mark.parametrize(
    "edition_id", ["xx-unknown", "en-dra", "EN-KJV", "en-kjv.zip", "..%2Fpacks%2Fen-kjv", "%00"]
)
def test_an_unknown_unbuilt_or_path_like_id_is_not_found(client, pack_directory, edition_id):
    write_pack(pack_directory)
    write_pack(pack_directory, "xx-unknown")

    assert client.get(f"/editions/{edition_id}/pack").status_code == 404
