from tests.access.calls import Sample
from tests.access.samples.values import ADMIN, MEMBER

PERIOD = {"from": "2026-04-01", "to": "2090-03-31"}
CUTOFF = {"date": "2090-03-31"}

SAMPLES = [
    Sample("get_collections_report", ADMIN, query=PERIOD),
    Sample("export_collections_report", ADMIN, query=PERIOD),
    Sample("get_arrears_report", ADMIN, query=CUTOFF),
    Sample("export_arrears_report", ADMIN, query=CUTOFF),
    Sample("get_loans_report", ADMIN, query=CUTOFF),
    Sample("export_loans_report", ADMIN, query=CUTOFF),
    Sample("get_receipts_and_payments_report", MEMBER, query=PERIOD),
    Sample("export_receipts_and_payments_report", MEMBER, query=PERIOD),
    Sample("get_balance_sheet", MEMBER, query=CUTOFF),
    Sample("export_balance_sheet", MEMBER, query=CUTOFF),
    Sample("get_attendance_report", ADMIN, query=PERIOD),
    Sample("list_member_attendance", ADMIN, query=PERIOD),
    Sample("export_attendance_report", ADMIN, query=PERIOD),
]
