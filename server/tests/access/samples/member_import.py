from tests.access.calls import Sample
from tests.access.samples.values import ADMIN

REGISTER = ("members.csv", b"Name,Savings,Arrears\nImported Member,500,100\n", "text/csv")

SAMPLES = [
    Sample("preview_member_import", ADMIN, file=REGISTER),
    Sample("import_members", ADMIN, query={"asOfDate": "2024-03-31"}, file=REGISTER),
    Sample("get_member_import_progress", ADMIN),
    Sample("download_member_template", ADMIN),
]
