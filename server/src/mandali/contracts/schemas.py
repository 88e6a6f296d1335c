from uuid import UUID

from mandali.core.schemas import ApiModel
from mandali.ledger.contract_schemas import ContractLabel


class Contract(ContractLabel):
    """`openPaise` is what the member owes on it now. `outstandingPaise` is a loan's unpaid principal, billed or not."""

    member_user_id: UUID
    open_paise: int
    outstanding_paise: int


class ContractList(ApiModel):
    items: list[Contract]
