from typing import Annotated

from fastapi import APIRouter, Query

from mandali.contracts.labels import label_activity
from mandali.core.dependencies import Session
from mandali.core.pagination import Page
from mandali.events.titles import load_event_titles
from mandali.ledger import activity, due_router, history_router, payment_router
from mandali.ledger.activity import ActivityEntry, ActivityQuery
from mandali.organizations.dependencies import Admin

router = APIRouter(prefix="/orgs/{orgId}", tags=["ledger"])
router.include_router(payment_router.router)
router.include_router(due_router.router)
router.include_router(history_router.router)


@router.get("/activity")
async def list_activity(
    session: Session, actor: Admin, query: Annotated[ActivityQuery, Query()]
) -> Page[ActivityEntry]:
    page = await activity.list_activity(session, actor, query)
    # The ledger's services cannot import the events domain.
    event_entries = [entry for entry in page.items if entry.action.startswith("event.")]
    titles = await load_event_titles(session, actor.org_id, {entry.record_id for entry in event_entries})
    for entry in event_entries:
        entry.event_title = titles.get(entry.record_id)
    await label_activity(session, actor.org_id, page.items)
    return page
