import hashlib
import json
from zipfile import ZipFile

from journal_api.editions.catalog import CatalogEntry, SourceFile
from journal_api.editions.scripture import Scripture
from journal_api.editions.versification import parse_verse_range

SOURCE_CONTENT = b"043\tJOH\t011\t035\tJesus wept.\n"
# Nothing listens on port 1, so a download fails without leaving the machine.
UNREACHABLE_URL = "http://127.0.0.1:1/source.tsv"


def parse_reference(text):
    (reference,) = parse_verse_range(text)
    return reference


def create_scripture(texts_by_reference):
    return Scripture({parse_reference(key): text for key, text in texts_by_reference.items()})


def get_texts(scripture):
    return {str(reference): text for reference, text in scripture.verses.items()}


def create_source(content=SOURCE_CONTENT, file_name="source.tsv", url=UNREACHABLE_URL):
    return SourceFile(file_name=file_name, url=url, sha256=hashlib.sha256(content).hexdigest())


def create_entry(**overrides):
    fields = {
        "id": "en-test",
        "version": 1,
        "name": "Test Edition",
        "abbreviation": "TST",
        "language": "en",
        "direction": "ltr",
        "license": "Public domain",
        "attribution": "Test Edition. Public domain.",
        "format": "aionian-tsv",
        "sources": [create_source()],
    }
    return CatalogEntry.model_validate(fields | overrides)


def read_member(pack, member_name):
    with ZipFile(pack) as archive:
        return json.loads(archive.read(member_name))
