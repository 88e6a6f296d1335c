import os
from pathlib import Path
from tempfile import TemporaryFile
from typing import Literal, get_args
from uuid import UUID

from mandali.core.settings import Settings
from mandali.media.images import ProcessedImage

Variant = Literal["full", "thumbnail"]


def get_image_path(settings: Settings, key: UUID, variant: Variant) -> Path:
    return settings.media_directory / key.hex[:2] / f"{key.hex}-{variant}.jpg"


def write_image(settings: Settings, key: UUID, image: ProcessedImage) -> None:
    """Blocks the thread until both files are on disk, so that an acknowledged proof survives a power failure."""
    _write_file(get_image_path(settings, key, "full"), image.full)
    _write_file(get_image_path(settings, key, "thumbnail"), image.thumbnail)
    _sync_directory(get_image_path(settings, key, "full").parent)
    _sync_directory(settings.media_directory)


def delete_image(settings: Settings, key: UUID) -> None:
    for variant in get_args(Variant):
        get_image_path(settings, key, variant).unlink(missing_ok=True)


def check_writable(settings: Settings) -> None:
    """Raise OSError unless the media directory accepts a file."""
    with TemporaryFile(dir=settings.media_directory, buffering=0) as file:
        file.write(b"\0")


def _sync_directory(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
