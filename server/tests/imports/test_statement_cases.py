import json
from pathlib import Path

import pytest

from mandali.imports.bank_statement import parse_bank_statement

CASES_DIRECTORY = Path(__file__).parents[3] / "cases" / "statements"
EXPECTED_CREDITS = json.loads((CASES_DIRECTORY / "expected.json").read_text())


@pytest.mark.parametrize("filename", EXPECTED_CREDITS)
def test_sample_statement_gives_its_credits(filename):
    parsed_credits = parse_bank_statement((CASES_DIRECTORY / filename).read_bytes(), filename)

    assert [
        {"date": credit.date.isoformat(), "amount_paise": credit.amount_paise, "reference_id": credit.reference_id}
        for credit in parsed_credits
    ] == EXPECTED_CREDITS[filename]
