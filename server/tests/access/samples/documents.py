from tests.access.calls import Sample
from tests.access.samples.values import MEMBER, OF_OWNER

SAMPLES = [
    Sample("get_passbook", MEMBER, query=OF_OWNER),
    Sample("export_passbook_csv", MEMBER, query=OF_OWNER),
    Sample("export_passbook_pdf", MEMBER, query=OF_OWNER),
    Sample("export_annual_statement", MEMBER, query={"from": "2024-04-01", "to": "2025-03-31"}),
]
