"""Checks the contracts that a payment names. A refusal rolls back the transaction that stored them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import CompoundSelect, any_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.models import ChitTicket
from mandali.core.errors import InvalidInputError
from mandali.ledger.aggregates import IS_DEBTOR
from mandali.ledger.allocation import list_contract_ids
from mandali.ledger.models import Due, Payment
from mandali.ledger.parameters import IDS, ORG_ID, USER_ID
from mandali.ledger.payment_schemas import AllocationTarget
from mandali.loans.models import Loan

SELECT_OWN_IDS: CompoundSelect[UUID] = union(
    select(Loan.id).where(Loan.org_id == ORG_ID, Loan.id == any_(IDS), Loan.borrower_user_id == USER_ID),
    select(ChitTicket.id).where(
        ChitTicket.org_id == ORG_ID, ChitTicket.id == any_(IDS), ChitTicket.holder_user_id == USER_ID
    ),
    # A payment can have waited in an Outbox while its ticket was transferred.
    select(Due.contract_id).where(Due.org_id == ORG_ID, Due.contract_id == any_(IDS), IS_DEBTOR),
)


async def check_targets(
    session: AsyncSession, org_id: UUID, payment_id: UUID, requested_targets: Sequence[AllocationTarget]
) -> None:
    """Call it after the payment is stored. It reads nothing if `requested_targets` has only categories."""
    if not any(isinstance(target, UUID) for target in requested_targets):
        return
    payment = await session.get_one(Payment, (org_id, payment_id))
    contract_ids = list_contract_ids(payment.allocation_targets)
    parameters = {"org_id": org_id, "user_id": payment.payer_user_id, "ids": contract_ids}
    if foreign_ids := set(contract_ids) - set(await session.scalars(SELECT_OWN_IDS, parameters)):
        raise InvalidInputError(
            "target_invalid", f"allocationTargets has {min(foreign_ids)}, which is no loan or ticket of the payer."
        )
