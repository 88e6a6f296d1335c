"""What an admin should look at before verifying a payment."""

from mandali.ledger.models import Payment
from mandali.ledger.payment_schemas import ReviewFlag

OUTCOME_FLAGS: dict[object, ReviewFlag] = {"failed": "receipt_failed", "pending": "receipt_pending"}


def list_review_flags(payment: Payment, has_duplicate: bool) -> list[ReviewFlag]:
    """Recognized text comes from the submitter's phone, so it can raise a flag but never vouch for a payment."""
    recognized = payment.ocr_raw or {}
    flags: list[ReviewFlag] = ["duplicate"] if has_duplicate else []
    if recognized.get("amount_paise") not in (None, payment.amount_paise):
        flags.append("amount_mismatch")
    if outcome_flag := OUTCOME_FLAGS.get(recognized.get("outcome")):
        flags.append(outcome_flag)
    return flags
