"""Stored bytes, in the fsspec file system that STORAGE_URL names."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cache, partial
from pathlib import PurePosixPath
from typing import BinaryIO, cast
from uuid import UUID

from fsspec import AbstractFileSystem, url_to_fs
from fsspec.implementations.dirfs import DirFileSystem
from sqlalchemy.orm import Session

from parakh.core.config import get_settings
from parakh.core.database import run_after_commit, run_after_failure

logger = logging.getLogger(__name__)


@cache
def get_file_system() -> AbstractFileSystem:
    file_system, root = url_to_fs(get_settings().storage_url)
    return DirFileSystem(root, file_system)


def build_storage_path(brand_id: UUID, *segments: str | UUID) -> str:
    """Return a path under the brand's directory. No segment may be text from a user."""
    return "/".join(map(str, ["brands", brand_id, *segments]))


@contextmanager
def create_object(session: Session, path: str) -> Iterator[BinaryIO]:
    """Open `path` for writing. The object is deleted if the transaction fails."""
    file_system = get_file_system()
    run_after_failure(session, partial(_delete_objects, path))
    file_system.makedirs(str(PurePosixPath(path).parent), exist_ok=True)
    with file_system.open(path, "wb") as stream:
        yield stream


def write_object(session: Session, path: str, content: bytes) -> None:
    with create_object(session, path) as stream:
        stream.write(content)


def open_object(path: str) -> BinaryIO:
    return cast(BinaryIO, get_file_system().open(path, "rb"))


def read_object(path: str) -> bytes:
    with open_object(path) as stream:
        return stream.read()


def get_object_size(path: str) -> int:
    return int(get_file_system().size(path))


def delete_objects_after_commit(session: Session, path: str) -> None:
    """Delete the object or the directory at `path` once the transaction has committed."""
    run_after_commit(session, partial(_delete_objects, path))


def _delete_objects(path: str) -> None:
    try:
        with suppress(FileNotFoundError):
            get_file_system().rm(path, recursive=True)
    except OSError:
        logger.exception("Could not delete stored path %s", path)
