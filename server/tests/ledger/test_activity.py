from tests.helpers.events import create_event
from tests.helpers.ledger import (
    add_savings,
    create_due,
    post_waiver,
    submit_payment,
)


async def test_log_names_the_actor_the_member_and_the_amount(admin, member):
    await post_waiver(admin, await create_due(admin, member, 100_00))
    await submit_payment(member, 200_00)

    items = (await admin.read("activity", limit=2))["items"]

    assert [(item["action"], item["actorName"], item["subjectName"], item["amountPaise"]) for item in items] == [
        ("payment.submitted", "Sunita Devi", "Sunita Devi", 200_00),
        ("due.waived", "Asha Jadhav", "Sunita Devi", 100_00),
    ]


async def test_log_is_filtered_by_resource(admin, member):
    await add_savings(admin, member, 100_00)

    assert [item["action"] for item in (await admin.read("activity", resource="due"))["items"]] == ["due.created"]


async def test_log_names_the_event(admin, member):
    event = await create_event(member, title="Annual picnic")
    await create_due(admin, member, id=event["id"])

    items = (await admin.read("activity", limit=2))["items"]

    assert [(item["action"], item["eventTitle"]) for item in items] == [
        ("due.created", None),
        ("event.requested", "Annual picnic"),
    ]
