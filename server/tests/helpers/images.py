from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.helpers.responses import read_body


def create_image(image_format="PNG", size=(40, 80), **options):
    """Return an image whose content differs from every other one's."""
    image = Image.new("RGB", size, "white")
    image.paste(Image.frombytes("L", (4, 4), uuid4().bytes))
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def post_image(user, content):
    params = {"orgId": user.org_id} if user.org_id else {}
    return await user.request("POST", "/media", params=params, files={"file": ("proof.png", content, "image/png")})


async def upload_image(user, content=None):
    return read_body(await post_image(user, content or create_image()))["imageKey"]
