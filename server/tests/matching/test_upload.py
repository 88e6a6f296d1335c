from tempfile import SpooledTemporaryFile

import pytest

from mandali.imports.tables import MAX_FILE_BYTES
from tests.helpers.matching import REFERENCE, build_credit
from tests.helpers.responses import read_body, read_error

NARRATION = f"UPI/CR/{REFERENCE}/MEENA PATIL"
HEADER, ROW = "Date,Narration,Debit,Credit\n", f"10/12/2024,{NARRATION},,500.00\n"


async def post_statement(admin, text):
    return await admin.request("POST", "bank-statement/parse", files={"file": ("statement.csv", text.encode())})


async def test_upload_returns_the_credits(admin):
    response = await post_statement(admin, HEADER + ROW + "11/12/2024,SMS CHARGES,17.70,\n")

    assert read_body(response) == {"credits": [build_credit() | {"narration": NARRATION}]}


async def test_large_upload_stays_in_memory(admin, monkeypatch):
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", lambda _: pytest.fail("The upload was written to disk."))
    long_row = ROW.replace("PATIL", "PATIL " * 200)

    assert len(read_body(await post_statement(admin, HEADER + long_row * 2_000))["credits"]) == 2_000


async def test_oversized_upload_is_refused(admin):
    assert (await post_statement(admin, "a" * (MAX_FILE_BYTES + 100_000))).status_code == 413


@pytest.mark.parametrize(
    "options",
    [
        {"json": {}},
        {"files": {"other": ("statement.csv", b"")}},
        {"content": b"text", "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
    ],
)
async def test_request_without_a_file_is_refused(admin, options):
    headers = {"Authorization": f"Bearer {admin.token}"} | options.get("headers", {})

    response = await admin.http.post(f"/orgs/{admin.org_id}/bank-statement/parse", **options | {"headers": headers})

    assert read_error(response) == (422, "invalid_input")
