"""A loan in each main state. Sunita has none, so that her sample balance stays as it is."""

from datetime import timedelta
from uuid import uuid4

from dev.seed.clock import TIME_ZONE, travel_to
from dev.seed.groups import SampleGroup
from dev.seed.payments import verify_proof
from mandali.core.clock import get_day_start, get_now
from mandali.ledger.payment_schemas import PaymentCreate
from mandali.ledger.submission import submit_payment
from mandali.loans.billing import bill_loan
from mandali.loans.changes import lock_loan
from mandali.loans.decisions import approve_loan, reject_loan
from mandali.loans.origination import create_loan
from mandali.loans.schemas import LoanApproval, LoanCreate, LoanDetail, LoanRejection

# The borrower, principal, method, term, purpose, days since the disbursement, and number of paid installments.
DISBURSED_LOANS = [
    ("Shobha Nikam", 6000_00, "flat", 3, "School fees", 140, 3),
    ("Farida Shaikh", 20000_00, "reducing_balance", 10, "Sewing machine", 105, 3),
    ("Mangal Sonawane", 15000_00, "emi", 12, "Two goats", 102, 1),
]


async def seed_loans(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    now = get_now()
    for name, principal_paise, method, term_months, purpose, age_in_days, paid_count in DISBURSED_LOANS:
        with travel_to(now - timedelta(days=age_in_days)):
            loan = await _request_loan(jyoti, name, principal_paise, purpose, method, term_months)
            await _disburse_loan(jyoti, loan)
        for row in loan.schedule[:paid_count]:
            with travel_to(get_day_start(row.due_date, TIME_ZONE) + timedelta(hours=11)):
                await _bill_loan(jyoti, loan)
                amount_paise = row.principal_paise + row.interest_paise
                await _record_payment(jyoti, loan, amount_paise, direction="to_org", allocation_targets=[str(loan.id)])
        await _bill_loan(jyoti, loan)
    with travel_to(now - timedelta(days=30)):
        loan = await _request_loan(jyoti, "Geeta More", 50000_00, "House repair")
        async with jyoti.act_as(jyoti.admin_name) as (session, admin):
            rejection = LoanRejection(version=loan.version, reason="Please clear the unpaid savings first")
            await reject_loan(session, admin, loan.id, rejection)
    with travel_to(now - timedelta(days=2)):
        await _request_loan(jyoti, "Kalpana Gite", 10000_00, "Seeds and fertiliser")


async def _request_loan(
    group: SampleGroup, name: str, principal_paise: int, purpose: str, method: str = "reducing_balance", term: int = 10
) -> LoanDetail:
    terms = {"method": method, "principal_paise": principal_paise, "annual_rate_basis_points": 2400}
    request = LoanCreate.model_validate({"id": uuid4(), "purpose": purpose, "term_months": term, **terms})
    async with group.act_as(name) as (session, member):
        return await create_loan(session, member, request)


async def _disburse_loan(group: SampleGroup, loan: LoanDetail) -> None:
    async with group.act_as(group.admin_name) as (session, admin):
        disbursement = (await approve_loan(session, admin, loan.id, LoanApproval(version=loan.version))).disbursement
    if disbursement:
        await _record_payment(group, loan, disbursement.amount_paise, direction="from_org", due_id=disbursement.due_id)


async def _record_payment(group: SampleGroup, loan: LoanDetail, amount_paise: int, **fields: object) -> None:
    fields |= {"id": uuid4(), "member_user_id": loan.borrower_user_id, "method": "bank_transfer", "paid_at": get_now()}
    async with group.act_as(group.admin_name) as (session, admin):
        request = PaymentCreate.model_validate(fields | {"amount_paise": amount_paise})
        payment = await submit_payment(session, admin, request)
    await verify_proof(group, payment)


async def _bill_loan(group: SampleGroup, loan: LoanDetail) -> None:
    async with group.act_as(group.admin_name) as (session, admin):
        await bill_loan(session, admin.organization, await lock_loan(session, admin, loan.id))
