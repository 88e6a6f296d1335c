import tomllib
from pathlib import Path

import pytest

from mandali.imports.bank_statement import parse_bank_statement

LAYOUTS_DIRECTORY = Path(__file__).parents[3] / "cases" / "statement-layouts"
LAYOUTS = {
    f"{path.stem}-{name}": layout
    for path in sorted(LAYOUTS_DIRECTORY.glob("*.toml"))
    for name, layout in tomllib.loads(path.read_text()).items()
}


@pytest.mark.parametrize("name", LAYOUTS)
def test_layout_gives_its_credits(name):
    parsed_credits = parse_bank_statement(LAYOUTS[name]["text"].encode(), "statement.csv")

    assert [
        f"{credit.date} {credit.amount_paise} {credit.reference_id or ''}".strip() for credit in parsed_credits
    ] == LAYOUTS[name]["credits"]
