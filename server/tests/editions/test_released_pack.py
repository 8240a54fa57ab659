import hashlib
from pathlib import Path

from journal_api.editions.service import find_edition

# A made-up edition as the first release's builder wrote it. It is never regenerated.
PACK_PATH = Path(__file__).parents[1] / "fixtures" / "pack-format-1.zip"


def test_describes_a_format_1_pack():
    assert find_edition(PACK_PATH).model_dump(by_alias=True) == {
        "id": "en-dra",
        "version": 1,
        "name": "Test Edition",
        "abbreviation": "TST",
        "language": "en",
        "direction": "ltr",
        "license": "Public domain",
        "attribution": "Test Edition. Public domain.",
        "testaments": ["OT", "NT"],
        "sizeBytes": PACK_PATH.stat().st_size,
        "sha256": hashlib.sha256(PACK_PATH.read_bytes()).hexdigest(),
    }
