from dataclasses import replace

from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import (
    FUTURE,
    MEMBER,
    ORG,
    PUBLIC,
    USER,
)
from tests.helpers.factory import PASSWORD
from tests.helpers.images import upload_image

LOGIN = {"phone": Ref("phone"), "purpose": "login"}

SAMPLES = [
    Sample("request_code", PUBLIC, LOGIN | {"password": PASSWORD}),
    Sample("verify_code", PUBLIC, LOGIN | {"code": "000000", "deviceId": "device", "appVersion": "1.0.0"}),
    Sample(
        "download_media",
        PUBLIC,
        path={"key": Ref("proof"), "variant": "full"},
        query={"expires": 1, "signature": "0" * 64},
    ),
    Sample("update_password", USER, {"currentPassword": PASSWORD, "newPassword": "battery staple"}),
    Sample("log_out", USER),
    Sample("get_profile", USER),
    Sample("edit_profile", USER, {"name": "Meena Pawar", "photoKey": Ref("photo"), "updatedAt": FUTURE}),
    Sample("get_account_deletion", USER),
    Sample("request_account_deletion", USER),
    Sample("cancel_account_deletion", USER),
    Sample("upload_media", USER),
    Sample("upload_media", MEMBER, query={"orgId": ORG}),
]


@register_record
async def create_photo(records):
    return await upload_image(replace(records.owner, org_id=None))
