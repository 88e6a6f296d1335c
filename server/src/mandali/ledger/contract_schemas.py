"""How a response names a contract. The ledger leaves these fields empty, and its routers fill them."""

from typing import Literal
from uuid import UUID

from mandali.core.schemas import ApiModel


class ContractLabel(ApiModel):
    """A loan or a chit ticket.

    `name` is the loan's purpose or the chit's name. `number` counts the borrower's loans, or is the ticket's.
    """

    id: UUID
    kind: Literal["loan", "chit"]
    chit_id: UUID | None
    name: str | None
    number: int
