"""USFM book ids."""

OLD_TESTAMENT_BOOK_IDS = (
    "GEN", "EXO", "LEV", "NUM", "DEU", "JOS", "JDG", "RUT", "1SA", "2SA",
    "1KI", "2KI", "1CH", "2CH", "EZR", "NEH", "EST", "JOB", "PSA", "PRO",
    "ECC", "SNG", "ISA", "JER", "LAM", "EZK", "DAN", "HOS", "JOL", "AMO",
    "OBA", "JON", "MIC", "NAM", "HAB", "ZEP", "HAG", "ZEC", "MAL",
)  # fmt: skip
NEW_TESTAMENT_BOOK_IDS = (
    "MAT", "MRK", "LUK", "JHN", "ACT", "ROM", "1CO", "2CO", "GAL", "EPH",
    "PHP", "COL", "1TH", "2TH", "1TI", "2TI", "TIT", "PHM", "HEB", "JAS",
    "1PE", "2PE", "1JN", "2JN", "3JN", "JUD", "REV",
)  # fmt: skip
DEUTEROCANONICAL_BOOK_IDS = ("TOB", "JDT", "WIS", "SIR", "BAR", "1MA", "2MA")

KJV_BOOK_IDS = OLD_TESTAMENT_BOOK_IDS + NEW_TESTAMENT_BOOK_IDS
SUPPORTED_BOOK_IDS = frozenset(KJV_BOOK_IDS + DEUTEROCANONICAL_BOOK_IDS)

BOOK_ID_BY_NUMBER = dict(enumerate(KJV_BOOK_IDS, start=1))
