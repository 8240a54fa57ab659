"""The edition routes. They need neither a database nor a session."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, HTTPException, Response, status
from fastapi import Path as PathParameter
from fastapi.responses import FileResponse

from journal_api.editions.catalog import load_catalog
from journal_api.editions.pack import get_pack_path
from journal_api.editions.schemas import Edition
from journal_api.editions.service import find_edition

PACK_MEDIA_TYPE = "application/zip"
PACK_CONTENT = {PACK_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}


def create_editions_router(pack_directory: Path) -> APIRouter:
    router = APIRouter(prefix="/editions", tags=["editions"])
    # A request's id is only a key here, so it never becomes part of a path.
    pack_paths = {entry.id: get_pack_path(pack_directory, entry.id) for entry in load_catalog()}

    @router.get("", operation_id="listEditions")
    def list_editions(response: Response) -> list[Edition]:
        """List the editions whose packs are built, in catalog order."""
        # A cached hash would fail the verification of a rebuilt pack.
        response.headers["Cache-Control"] = "no-cache"
        return [edition for path in pack_paths.values() if (edition := find_edition(path))]

    @router.get(
        "/{id}/pack",
        operation_id="getEditionPack",
        response_class=FileResponse,
        responses={
            200: {"description": "The whole pack", "content": PACK_CONTENT},
            206: {"description": "The requested range", "content": PACK_CONTENT},
            404: {"description": "The edition is unknown or its pack is not built"},
            416: {"description": "The range starts past the end of the pack"},
        },
    )
    def get_edition_pack(
        edition_id: Annotated[str, PathParameter(alias="id")],
    ) -> FileResponse:
        """Download a pack. Supports `Range` and `If-Range`; the ETag is the quoted SHA-256."""
        pack_path = pack_paths.get(edition_id)
        if pack_path is None or (edition := find_edition(pack_path)) is None:
            raise HTTPException(status.HTTP_404_NOT_FOUND, "Edition not found")
        # The URL stays the same across pack versions, so caches must revalidate.
        headers = {"ETag": f'"{edition.sha256}"', "Cache-Control": "no-cache"}
        return FileResponse(pack_path, media_type=PACK_MEDIA_TYPE, headers=headers)

    return router
