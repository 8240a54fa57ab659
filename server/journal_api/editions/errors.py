"""Failures that prevent the build of one edition."""


class EditionBuildError(Exception):
    """Base class of the failures that are reported per edition."""


class SourceUnavailableError(EditionBuildError):
    """A source file is in no source directory and could not be downloaded."""


class CorruptSourceError(EditionBuildError):
    """A source file has the wrong SHA-256, or disagrees with its format, rules or table."""
