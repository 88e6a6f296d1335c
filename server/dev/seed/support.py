"""Sample tickets: open, answered, closed, and addressed to the operator."""

from datetime import timedelta
from uuid import UUID, uuid4

from dev.seed.clock import travel_to
from dev.seed.groups import SampleGroup
from dev.seed.receipts import draw_receipt
from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.media.service import store_image
from mandali.support.models import TicketRecipient
from mandali.support.queries import OPERATOR, to_admin
from mandali.support.schemas import TicketCreate, TicketReplyCreate
from mandali.support.service import add_reply, close_ticket, create_ticket


async def seed_support(jyoti: SampleGroup) -> None:
    now, settings = get_now(), jyoti.resources.settings

    with travel_to(now - timedelta(days=12)):
        ticket_id = await _open_ticket(
            jyoti, "Sunita Devi", "Can I pay my savings in cash?", "My bank's app is not working this week."
        )
    with travel_to(now - timedelta(days=11, hours=20)):
        await _answer_ticket(jyoti, ticket_id, "Yes. Bring it to the meeting and I will record it for you.")
        async with jyoti.act_as(jyoti.admin_name) as (session, admin):
            await close_ticket(session, settings, to_admin(admin), ticket_id)

    with travel_to(now - timedelta(days=6)):
        ticket_id = await _open_ticket(
            jyoti,
            "Sunita Devi",
            "The SMS code comes late",
            "In our village the login code sometimes takes three minutes to arrive.",
            TicketRecipient.OPERATOR,
        )
    with travel_to(now - timedelta(days=5, hours=4)):
        reply = TicketReplyCreate(id=uuid4(), message="A code works for five minutes, so you can still use a late one.")
        async with open_transaction(jyoti.resources) as session:
            await add_reply(session, settings, OPERATOR, ticket_id, reply)

    with travel_to(now - timedelta(days=2)):
        ticket_id = await _open_ticket(jyoti, "Geeta More", "बैठक का समय", "क्या अगली बैठक शाम 5 बजे के बाद रख सकते हैं?")
    with travel_to(now - timedelta(days=1, hours=19)):
        await _answer_ticket(jyoti, ticket_id, "मैं सबसे पूछकर कल बताती हूँ।")

    with travel_to(now - timedelta(hours=3)):
        await _open_ticket(
            jyoti,
            "Rekha Kale",
            "I paid twice by mistake",
            "The first payment looked stuck, so I sent ₹500 again. Can the extra count for next month?",
            screenshot=draw_receipt(500_00, "Rekha Kale", jyoti.name, get_now(), "604817293355"),
        )


async def _open_ticket(
    group: SampleGroup,
    member_name: str,
    subject: str,
    message: str,
    recipient: TicketRecipient = TicketRecipient.ADMINS,
    screenshot: bytes | None = None,
) -> UUID:
    resources, user_id = group.resources, group.user_ids[member_name]
    request = TicketCreate(id=uuid4(), recipient=recipient, org_id=group.org_id, subject=subject, message=message)
    if screenshot:
        request.image_key = await store_image(resources, user_id, None, screenshot)
    async with open_transaction(resources) as session:
        await create_ticket(session, resources, user_id, request)
    return request.id


async def _answer_ticket(group: SampleGroup, ticket_id: UUID, message: str) -> None:
    async with group.act_as(group.admin_name) as (session, admin):
        reply = TicketReplyCreate(id=uuid4(), message=message)
        await add_reply(session, group.resources.settings, to_admin(admin), ticket_id, reply)
