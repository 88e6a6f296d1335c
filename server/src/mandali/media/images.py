"""Checks an upload by its content and encodes it again, which drops its metadata."""

import hashlib
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from mandali.core.errors import InvalidInputError, TooLargeError

MAX_IMAGE_BYTES = 8 * 1024 * 1024
# Bounds the memory of a decode. The app scales an image down to 1,920 pixels before it uploads it.
MAX_PIXEL_COUNT = 2400 * 2400
FULL_SIZE = (2400, 2400)
THUMBNAIL_SIZE = (360, 360)


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes
    content_hash: bytes


def process_image(content: bytes) -> ProcessedImage:
    """Blocks the thread."""
    if len(content) > MAX_IMAGE_BYTES:
        raise TooLargeError("image_too_large", f"file has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}.")
    image = _decode_image(content)
    return ProcessedImage(
        full=_encode_jpeg(image, FULL_SIZE),
        thumbnail=_encode_jpeg(image, THUMBNAIL_SIZE),
        content_hash=hashlib.sha256(content).digest(),
    )


def _decode_image(content: bytes) -> Image.Image:
    too_many_pixels = InvalidInputError("image_too_many_pixels", f"file exceeds {MAX_PIXEL_COUNT} pixels.")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            # Halves the width and the height of a JPEG while it is decoded; does nothing to a PNG.
            image.draft("RGB", (max(1, image.width // 2), max(1, image.height // 2)))
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_many_pixels
        image.thumbnail(FULL_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        transposed = image.convert("RGBA")
        image.close()
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("image_unsupported", "file is not a complete JPEG or PNG image.") from error
    flattened = Image.new("RGB", transposed.size, "white")
    flattened.paste(transposed, mask=transposed)
    return flattened


def _encode_jpeg(image: Image.Image, max_size: tuple[int, int]) -> bytes:
    resized = image.copy()
    resized.thumbnail(max_size)
    output = BytesIO()
    resized.save(output, "JPEG", quality=85)
    return output.getvalue()
