"""Maps an edition's printed references to canonical (KJV) references.

A table has one rule per line, `printed = canonical`; `#` starts a comment:

    PSA 22:1-6 = PSA 23:1-6                  ranges of equal length map verse by verse
    PSA 4:9-10 = PSA 4:8                     each part of a split verse maps to it
    JOB 39:30 = JOB 39:27-30, JOB 40:1-5     a merged verse maps to all of its parts

A verse that no rule names keeps its printed reference.
"""

import re
from pathlib import Path

from journal_api.editions.errors import CorruptSourceError
from journal_api.editions.scripture import Scripture, VerseReference

TABLE_DIRECTORY = Path(__file__).with_name("versification_tables")
VERSE_RANGE = re.compile(r"([1-3A-Z]{3}) (\d+):(\d+)(?:-(\d+))?")

Versification = dict[VerseReference, list[VerseReference]]


def read_table(edition_id: str) -> str:
    """Return the edition's table. An edition with KJV numbering has none."""
    table_path = TABLE_DIRECTORY / f"{edition_id}.txt"
    return table_path.read_text(encoding="utf-8") if table_path.exists() else ""


def parse_table(table: str) -> Versification:
    versification: Versification = {}
    for line_number, line in enumerate(table.splitlines(), start=1):
        rule = line.partition("#")[0].strip()
        if not rule:
            continue
        try:
            for printed_reference, canonical_references in _parse_rule(rule).items():
                if printed_reference in versification:
                    raise ValueError(f"{printed_reference} is already mapped")
                versification[printed_reference] = canonical_references
        except ValueError as error:
            raise CorruptSourceError(f"versification table line {line_number}: {error}") from error
    return versification


def check_versification(versification: Versification, scripture: Scripture) -> None:
    for printed_reference in versification:
        if printed_reference not in scripture.verses:
            raise CorruptSourceError(
                f"versification table maps {printed_reference}, which the source lacks"
            )


def parse_verse_range(verse_range: str) -> list[VerseReference]:
    match = VERSE_RANGE.fullmatch(verse_range.strip())
    if match is None:
        raise ValueError(f"invalid verse range {verse_range!r}")
    first_verse, last_verse = int(match[3]), int(match[4] or match[3])
    if last_verse < first_verse:
        raise ValueError(f"descending verse range {verse_range!r}")
    verses = range(first_verse, last_verse + 1)
    return [VerseReference(match[1], int(match[2]), verse) for verse in verses]


def _parse_rule(rule: str) -> Versification:
    printed_side, _, canonical_side = rule.partition("=")
    printed = parse_verse_range(printed_side)
    canonical = [
        reference
        for verse_range in canonical_side.split(",")
        for reference in parse_verse_range(verse_range)
    ]
    if len(printed) == 1 or len(canonical) == 1:
        return dict.fromkeys(printed, canonical)
    if len(printed) != len(canonical):
        raise ValueError(f"{len(printed)} printed verses map to {len(canonical)} canonical verses")
    return {source: [target] for source, target in zip(printed, canonical, strict=True)}
