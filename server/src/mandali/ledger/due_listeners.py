"""Lets a higher domain react to a change of its dues in the same transaction, under the organization lock."""

from collections.abc import Awaitable, Callable, Collection, Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.ledger.models import Due, DueCategory
from mandali.organizations.access import Actor

DueListener = Callable[[AsyncSession, Actor, list[Due]], Awaitable[None]]

_listeners: dict[DueListener, Collection[DueCategory]] = {}


def register_due_listener(categories: Collection[DueCategory]) -> Callable[[DueListener], DueListener]:
    """The listener can raise to refuse a release or a waiver. Raising on a settlement would fail a whole batch."""

    def register_listener(listener: DueListener) -> DueListener:
        _listeners[listener] = categories
        return listener

    return register_listener


async def notify_due_listeners(session: AsyncSession, actor: Actor, dues: Iterable[Due]) -> None:
    distinct_dues = dict.fromkeys(dues)
    for listener, categories in _listeners.items():
        if matching_dues := [due for due in distinct_dues if due.category in categories]:
            await listener(session, actor, matching_dues)
