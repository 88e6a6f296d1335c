"""Every movement of money is a Payment, every obligation a Due, and an Allocation connects the two.

A null payer, payee, debtor or creditor is the organization.
"""

from mandali.ledger.models.dues import (
    CHIT_CATEGORIES,
    CONTRACT_PAYOUT_CATEGORIES,
    IS_IN_EFFECT,
    IS_OPEN,
    LOAN_CATEGORIES,
    OPEN_PAISE,
    Allocation,
    Due,
    DueCategory,
    Waiver,
)
from mandali.ledger.models.payments import (
    HAS_ADVANCE,
    IS_COLLECTED,
    IS_COUNTED,
    IS_SUBMITTED,
    PAYMENTS,
    REMAINING_PAISE,
    Direction,
    Payment,
    PaymentMethod,
    PaymentStatus,
)

__all__ = [
    "CHIT_CATEGORIES",
    "CONTRACT_PAYOUT_CATEGORIES",
    "HAS_ADVANCE",
    "IS_COLLECTED",
    "IS_COUNTED",
    "IS_IN_EFFECT",
    "IS_OPEN",
    "IS_SUBMITTED",
    "LOAN_CATEGORIES",
    "OPEN_PAISE",
    "PAYMENTS",
    "REMAINING_PAISE",
    "Allocation",
    "Direction",
    "Due",
    "DueCategory",
    "Payment",
    "PaymentMethod",
    "PaymentStatus",
    "Waiver",
]
