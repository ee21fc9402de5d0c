"""Storing received files, and deleting those that no message claims.

A row is committed before its file is written, and deleted after it. A crash therefore leaves
at most an unclaimed row, which pruning finds; a file without a row cannot occur.
"""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import BinaryIO, Self
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from starlette.datastructures import UploadFile

from counterdesk.attachments.rules import (
    UPLOAD_LIFETIME,
    normalize_content_type,
    normalize_file_name,
)
from counterdesk.attachments.storage import delete_attachment_file, write_attachment_file
from counterdesk.core.context import AppContext
from counterdesk.models.attachment import Attachment
from counterdesk.models.base import get_current_time


@dataclass(frozen=True, kw_only=True)
class IncomingFile:
    file_name: str
    content_type: str
    size_bytes: int
    content: BinaryIO
    is_damaged: bool = False
    is_original_mail: bool = False

    @classmethod
    def from_upload(cls, upload: UploadFile) -> Self:
        return cls(
            file_name=upload.filename or "",
            content_type=upload.content_type or "",
            size_bytes=upload.size or 0,
            content=upload.file,
        )


def build_attachment(file: IncomingFile, *, position: int, uploader_id: UUID | None) -> Attachment:
    content_type = normalize_content_type(file.content_type, file.file_name)
    return Attachment(
        uploader_id=uploader_id,
        position=position,
        file_name=normalize_file_name(file.file_name, content_type),
        content_type=content_type,
        size_bytes=file.size_bytes,
        is_damaged=file.is_damaged,
        is_original_mail=file.is_original_mail,
    )


async def store_files(
    context: AppContext, files: Sequence[IncomingFile], *, uploader_id: UUID | None
) -> list[Attachment]:
    """Store files as unclaimed attachments. Call this while holding no database connection."""
    attachments = [
        build_attachment(file, position=position, uploader_id=uploader_id)
        for position, file in enumerate(files)
    ]
    async with context.begin_transaction() as session:
        session.add_all(attachments)
    for attachment, file in zip(attachments, files, strict=True):
        await write_attachment_file(context.settings, attachment.id, file.content)
    return attachments


@asynccontextmanager
async def stage_files(
    context: AppContext, files: Sequence[IncomingFile]
) -> AsyncIterator[list[UUID]]:
    """Yield the ids of stored files, and afterwards delete those that the block did not claim."""
    if not files:
        yield []
        return
    attachment_ids = [item.id for item in await store_files(context, files, uploader_id=None)]
    try:
        yield attachment_ids
    finally:
        await delete_unclaimed_attachments(context, Attachment.id.in_(attachment_ids))


async def prune_expired_uploads(context: AppContext) -> None:
    is_expired = Attachment.created_at < get_current_time() - UPLOAD_LIFETIME
    await delete_unclaimed_attachments(context, is_expired)


async def delete_unclaimed_attachments(context: AppContext, condition: ColumnElement[bool]) -> None:
    async with context.begin_transaction() as session:
        attachment_ids = await session.scalars(
            delete(Attachment)
            .where(Attachment.message_id.is_(None), condition)
            .returning(Attachment.id)
        )
        for attachment_id in attachment_ids:
            await delete_attachment_file(context.settings, attachment_id)
