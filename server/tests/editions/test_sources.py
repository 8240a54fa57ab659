import socket
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from journal_api.editions import sources
from journal_api.editions.errors import CorruptSourceError, SourceUnavailableError
from tests.editions.factories import SOURCE_CONTENT, create_source


class SourceHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(404 if self.path == "/missing" else 200)
        self.send_header("Content-Length", str(len(SOURCE_CONTENT)))
        self.end_headers()
        self.wfile.write(SOURCE_CONTENT[:5] if self.path == "/truncated" else SOURCE_CONTENT)


@pytest.fixture
def server():
    with HTTPServer(("127.0.0.1", 0), SourceHandler) as http_server:
        http_server.request_count = 0
        http_server.url = f"http://127.0.0.1:{http_server.server_port}"
        Thread(target=http_server.serve_forever, args=[0.01], daemon=True).start()
        yield http_server
        http_server.shutdown()


def test_prefers_a_local_file_to_a_download(resolver, source_directory, server):
    (source_directory / "source.tsv").write_bytes(SOURCE_CONTENT)

    assert resolver.resolve_path(create_source(url=server.url)).parent == source_directory
    assert server.request_count == 0


def test_refuses_a_local_file_with_the_wrong_hash_by_name(resolver, source_directory):
    (source_directory / "source.tsv").write_bytes(b"altered")

    with pytest.raises(CorruptSourceError, match=r"source\.tsv has SHA-256"):
        resolver.resolve_path(create_source())


def test_downloads_a_file_that_no_directory_has(resolver, server):
    assert resolver.resolve_path(create_source(url=server.url)).read_bytes() == SOURCE_CONTENT


def test_downloads_a_file_only_once(resolver, server):
    resolver.resolve_path(create_source(url=server.url))
    resolver.resolve_path(create_source(url=server.url))

    assert server.request_count == 1


def test_refuses_and_discards_a_download_with_the_wrong_hash(resolver, server):
    source = create_source(b"other content", url=f"{server.url}/source.tsv")

    with pytest.raises(CorruptSourceError, match=r"source\.tsv has SHA-256"):
        resolver.resolve_path(source)
    assert resolver.find_local_path(source) is None


def test_refuses_an_oversized_download(resolver, server, monkeypatch):
    monkeypatch.setattr(sources, "MAX_SOURCE_BYTES", 8)

    with pytest.raises(CorruptSourceError, match="8-byte limit"):
        resolver.resolve_path(create_source(url=server.url))


@pytest.mark.parametrize(("path", "message"), [("/missing", "404"), ("/truncated", "truncated")])
def test_reports_a_failed_download_as_unavailable(resolver, server, path, message):
    with pytest.raises(SourceUnavailableError, match=message):
        resolver.resolve_path(create_source(url=server.url + path))


def test_a_missing_file_does_not_stop_other_downloads_from_its_host(resolver, server):
    with pytest.raises(SourceUnavailableError):
        resolver.resolve_path(create_source(url=f"{server.url}/missing"))

    assert resolver.resolve_path(create_source(url=server.url)).is_file()


def test_waits_for_an_unresponsive_host_only_once(resolver):
    resolver.timeout_seconds = 0.05
    with socket.create_server(("127.0.0.1", 0)) as listener:
        source = create_source(url=f"http://127.0.0.1:{listener.getsockname()[1]}/")

        with pytest.raises(SourceUnavailableError, match="timed out"):
            resolver.resolve_path(source)
        with pytest.raises(SourceUnavailableError, match=r"is unreachable$"):
            resolver.resolve_path(source)
