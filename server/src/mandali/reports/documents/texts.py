"""The words that only the documents use."""

from mandali.reports.labels import LABELS, LANGUAGES
from mandali.reports.schemas import Language

# Each value is (English, Hindi).
TEXTS = LABELS | {
    "period": ("{start} to {end}", "{start} से {end} तक"),
    "until": ("All entries up to {end}", "शुरू से {end} तक"),
    "as_at": ("As at {end}", "{end} को"),
    "footer": ("Made with Mandali on {today}", "{today} को Mandali से बना"),
    "page": ("Page {page} of {count}", "पेज {page} / {count}"),
    "particulars": ("Particulars", "विवरण"),
    "advance_balance": ("Advance", "एडवांस"),
    # Passbook
    "passbook": ("Passbook", "पासबुक"),
    "numbered_member": ("Member no. {number}", "सदस्य नंबर {number}"),
    "receipt": ("Receipt", "रसीद"),
    "paid_in": ("Paid in", "जमा किए"),
    "paid_out": ("Paid out", "मिले"),
    "savings_balance": ("Savings balance", "कुल बचत"),
    "opening_savings": ("Opening savings", "शुरुआती बचत"),
    "closing_savings": ("Closing savings", "आखिरी बचत"),
    "loan_balance": ("Loan balance", "बाकी कर्ज़"),
    "open_dues": ("Dues to the group", "समूह का बकाया"),
    "purpose.advance": ("Advance", "एडवांस"),
    "purpose.loan_disbursement": ("Loan", "कर्ज़ मिला"),
    "purpose.loan_fee": ("Loan fee", "कर्ज़ का शुल्क"),
    "purpose.loan_principal": ("Principal", "मूलधन"),
    "purpose.loan_interest": ("Interest", "ब्याज"),
    "purpose.chit_installment": ("Chit installment", "चिट की किस्त"),
    "purpose.chit_prize": ("Chit prize", "चिट की इनामी रकम"),
    "line.opening_savings": ("Savings brought forward", "पुरानी बचत"),
    "line.advance_use": ("From advance: {purposes}", "एडवांस से: {purposes}"),
    "line.reversal": ("Reversed: {description}", "पलटा गया: {description}"),
    "passbook_note": (
        "Only verified payments between the member and the group are listed. Fees and fines do not add to savings.",
        "इसमें सदस्य और समूह के बीच के सत्यापित भुगतान ही हैं। शुल्क और जुर्माना बचत में नहीं जुड़ते।",
    ),
    # Annual statement
    "annual_statement": ("Annual statement", "सालाना हिसाब"),
    "financial_year": ("Annual statement {year}", "सालाना हिसाब {year}"),
    "members_savings": ("Members' savings", "सदस्यों की बचत"),
    "income_and_expenses": ("Income and expenses", "आय और खर्च"),
    "period_surplus": ("Surplus for the period", "इस अवधि का मुनाफ़ा"),
    "surplus": ("Surplus to date", "अब तक का मुनाफ़ा"),
    "period_deficit": ("Deficit for the period", "इस अवधि का घाटा"),
    "schedule": ("Schedule of members' balances", "हर सदस्य का हिसाब"),
    "number": ("No.", "नंबर"),
    "president": ("President", "अध्यक्ष"),
    "secretary": ("Secretary", "सचिव"),
    "treasurer": ("Treasurer", "कोषाध्यक्ष"),
    "auditor": ("Auditor", "ऑडिटर"),
    "signature": ("Signature and date", "हस्ताक्षर और तारीख"),
    "statement_note": (
        "Prepared on a cash basis from verified payments and the cash book. A reversal counts on the day it was made.",
        "यह हिसाब सत्यापित भुगतानों और रोकड़ बही से नकद आधार पर बना है। पलटी गई रकम पलटने के दिन गिनी गई है।",
    ),
}


def get_text(key: str, language: Language, **values: object) -> str:
    """With `values`, fill the text's placeholders."""
    text = TEXTS[key][LANGUAGES.index(language)]
    return text.format(**values) if values else text
