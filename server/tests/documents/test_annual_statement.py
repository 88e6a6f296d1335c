from datetime import date

import pytest

from mandali.core.clock import get_today
from mandali.reports import statements
from mandali.reports.documents.annual_statement_pdf import get_title
from tests.helpers import ledger
from tests.helpers.loans import create_active_loan

PATH = "reports/annual-statement.pdf"
PERIOD = {"from": "2024-04-01", "to": "2099-03-31"}


def get_cells_after(drawn_lines, label, cell_count=1):
    """Return the non-empty cells that follow the last occurrence of `label`."""
    index = len(drawn_lines) - drawn_lines[::-1].index(label)
    return [line for line in drawn_lines[index:] if line][:cell_count]


@pytest.fixture
async def books(admin, member):
    await ledger.add_savings(admin, member, 1500_00)
    await ledger.create_due(admin, member, 50_00, category="fine")
    await ledger.create_verified_payment(admin, member, 50_00)
    await ledger.create_due(admin, member, 200_00, dueDate="2024-05-01")


@pytest.mark.usefixtures("books")
async def test_accounts_state_their_totals(admin, drawn_lines):
    await admin.get(PATH, **PERIOD)

    expected = {"Receipts": "1,550.00", "Surplus for the period": "50.00", "Assets": "1,550.00"}
    assert {label: get_cells_after(drawn_lines, label)[0] for label in expected} == expected


@pytest.mark.usefixtures("books")
async def test_admin_gets_each_members_savings_and_arrears(admin, drawn_lines):
    await admin.get(PATH, **PERIOD)

    assert get_cells_after(drawn_lines, "Sunita Devi", 3) == ["1,500.00", "0.00", "200.00"]


@pytest.mark.usefixtures("books")
async def test_loan_is_an_asset_and_in_its_borrowers_row(admin, member, drawn_lines):
    await create_active_loan(admin, member, principalPaise=1000_00)

    await admin.get(PATH, **PERIOD)

    assert get_cells_after(drawn_lines, "Loans outstanding") == ["1,000.00"]
    assert get_cells_after(drawn_lines, "Sunita Devi", 4) == ["1,500.00", "0.00", "1,000.00", "200.00"]


@pytest.mark.usefixtures("books")
async def test_member_gets_no_schedule_of_members(other_member, drawn_lines):
    await other_member.get(PATH, **PERIOD)

    assert "Balance sheet" in drawn_lines
    assert not any("Sunita Devi" in line or "Schedule" in line for line in drawn_lines)


async def test_group_without_entries_gets_a_statement_in_hindi(admin, drawn_lines):
    response = await admin.get(PATH, **PERIOD, language="hi")

    assert response.content.startswith(b"%PDF-")
    assert {"बैलेंस शीट", "कोषाध्यक्ष"} <= set(drawn_lines)


async def test_balance_sheet_is_dated_no_later_than_today(admin, drawn_lines):
    await admin.get(PATH, **PERIOD)

    today = get_today("Asia/Kolkata")
    assert f"As at {today.day} {today:%B %Y}" in drawn_lines


async def test_payment_verified_between_queries_is_in_no_account(admin, member, drawn_lines, monkeypatch):
    get_balance_sheet = statements.get_balance_sheet

    async def get_balance_sheet_after_payment(*arguments):
        await ledger.add_savings(admin, member, 777_00)
        return await get_balance_sheet(*arguments)

    monkeypatch.setattr(statements, "get_balance_sheet", get_balance_sheet_after_payment)
    await admin.get(PATH, **PERIOD)

    assert get_cells_after(drawn_lines, "Assets") == ["0.00"]


@pytest.mark.parametrize(
    ("to_date", "expected"), [(date(2025, 3, 31), "Annual statement 2024–25"), (date(2025, 1, 9), "Annual statement")]
)
def test_title_names_only_a_whole_financial_year(to_date, expected):
    assert get_title(date(2024, 4, 1), to_date, "en") == expected
