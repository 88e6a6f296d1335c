from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    redis_key_prefix: str = "mandali:"
    media_directory: Path
    secret_key: SecretStr = Field(min_length=32)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
