from pathlib import Path
from typing import Any

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    def __init__(self, **values: Any) -> None:
        """Exit with one line that names each missing or invalid variable, and none of their values."""
        try:
            super().__init__(**values)
        except ValidationError as error:
            problems = "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
            raise SystemExit(f"Invalid environment. {problems}") from None


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "mandali:"
    media_directory: Path
    secret_key: SecretStr = Field(min_length=32)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
