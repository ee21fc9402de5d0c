"""Attachment files on disk. A file is named after its row's id, never after the sender's input."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

import aiofiles
import aiofiles.os

from counterdesk.core.settings import Settings

CHUNK_BYTES = 1024 * 1024


def get_attachment_path(settings: Settings, attachment_id: UUID) -> Path:
    return settings.attachment_directory / attachment_id.hex[:2] / attachment_id.hex


async def write_attachment_file(settings: Settings, attachment_id: UUID, source: BinaryIO) -> None:
    path = get_attachment_path(settings, attachment_id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "xb") as file:
        while chunk := await asyncio.to_thread(source.read, CHUNK_BYTES):
            await file.write(chunk)
        await file.flush()
        # The sender may delete its copy as soon as it is acknowledged.
        await asyncio.to_thread(os.fsync, file.fileno())


async def read_attachment_file(settings: Settings, attachment_id: UUID) -> bytes:
    async with aiofiles.open(get_attachment_path(settings, attachment_id), "rb") as file:
        return await file.read()


async def delete_attachment_file(settings: Settings, attachment_id: UUID) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(get_attachment_path(settings, attachment_id))
