from uuid import uuid4

from tests.helpers.responses import read_body


def build_schedule(**fields):
    return {"id": str(uuid4()), "frequency": "monthly", "day": 10, "amountPaise": 200_00, **fields}


async def create_schedule(admin, **fields):
    return read_body(await admin.post("schedules", build_schedule(**fields)))
