from tests.access.calls import Sample
from tests.access.records import register_record
from tests.access.samples.values import ADMIN, AMOUNT, MEMBER, OF_OWNER, REASON, build_id_path
from tests.helpers import cashbook

ENTRY = AMOUNT | {"date": "2024-04-01"}

SAMPLES = [
    Sample("get_cash_book_totals", MEMBER),
    Sample("list_movements", ADMIN),
    Sample("create_cash_entry", ADMIN, ENTRY | {"kind": "expense", "account": "cash"}),
    Sample("create_cash_entry", ADMIN, ENTRY | OF_OWNER | {"kind": "opening_savings"}),
    Sample("get_cash_entry", ADMIN, path=build_id_path("cash_entry")),
    Sample("reverse_cash_entry", ADMIN, REASON, build_id_path("cash_entry")),
    Sample("list_member_savings", ADMIN),
    Sample("list_opening_savings", ADMIN, query=OF_OWNER),
]


@register_record
async def create_cash_entry(records):
    return (await cashbook.create_entry(records.admin))["id"]
