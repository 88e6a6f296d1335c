from pathlib import Path

from pydantic import BaseModel, TypeAdapter

TEST_ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "test-accounts.json"


class SampleAccount(BaseModel):
    name: str
    phone: str
    password: str
    description: str


def load_test_accounts() -> list[SampleAccount]:
    return TypeAdapter(list[SampleAccount]).validate_json(TEST_ACCOUNTS_PATH.read_bytes())
