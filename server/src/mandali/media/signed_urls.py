import hmac
from typing import overload
from uuid import UUID

from mandali.core.clock import get_now
from mandali.core.errors import ForbiddenError
from mandali.core.settings import Settings
from mandali.core.signing import sign_values
from mandali.media.schemas import SignedImage

# A URL is identical throughout one window, so image caches hit, and it is valid until the next window ends.
WINDOW_SECONDS = 30 * 60


@overload
def sign_image(settings: Settings, key: UUID) -> SignedImage: ...
@overload
def sign_image(settings: Settings, key: None) -> None: ...
def sign_image(settings: Settings, key: UUID | None) -> SignedImage | None:
    """Call only after checking that the caller may read the record that owns the image."""
    if key is None:
        return None
    expires = (int(get_now().timestamp()) // WINDOW_SECONDS + 2) * WINDOW_SECONDS
    query = f"expires={expires}&signature={sign_values(settings, 'media', key, expires)}"
    return SignedImage(key=key, url=f"/media/{key}/full?{query}", thumbnail_url=f"/media/{key}/thumbnail?{query}")


def check_signature(settings: Settings, key: UUID, expires: int, signature: str) -> None:
    is_authentic = hmac.compare_digest(signature.encode(), sign_values(settings, "media", key, expires).encode())
    if not is_authentic or expires <= get_now().timestamp():
        raise ForbiddenError("image_link_expired", f"The signature of image {key} is invalid or has expired.")
