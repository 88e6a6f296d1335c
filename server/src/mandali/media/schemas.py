from uuid import UUID

from mandali.core.schemas import ApiModel


class UploadedImage(ApiModel):
    image_key: UUID


class SignedImage(ApiModel):
    """The URLs are relative to the API's address and expire; `key` identifies the image in a cache."""

    key: UUID
    url: str
    thumbnail_url: str
