"""Re-encodes a photo without its metadata, at full size and as a thumbnail."""

import io
from dataclasses import dataclass

from PIL import Image, ImageOps, UnidentifiedImageError

from tripoint.incidents.media.errors import InvalidMediaError, UnsupportedMediaError

INPUT_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 52_000_000
MAX_PHOTO_SIZE = (2048, 2048)
MAX_THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 82
TOO_LARGE_MESSAGE = f"the image has more than {MAX_INPUT_PIXELS} pixels"


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_photo(content: bytes) -> EncodedPhoto:
    try:
        image = decode_image(content)
    except UnidentifiedImageError as error:
        raise UnsupportedMediaError("JPEG, PNG or WebP") from error
    except Image.DecompressionBombError as error:
        raise InvalidMediaError(TOO_LARGE_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidMediaError(f"the image is corrupt: {error}") from error
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(thumbnail), *image.size)


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGB pixels of `content`, no larger than MAX_PHOTO_SIZE."""
    with Image.open(io.BytesIO(content), formats=INPUT_FORMATS) as original:
        if original.width * original.height > MAX_INPUT_PIXELS:
            raise InvalidMediaError(TOO_LARGE_MESSAGE)
        original.thumbnail(MAX_PHOTO_SIZE)
        image = ImageOps.exif_transpose(original).convert("RGB")
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
