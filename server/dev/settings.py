from pathlib import Path

from pydantic import SecretStr

from mandali.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"


class DevSettings(Settings):
    """Defaults for a developer's machine. The environment overrides them."""

    database_url: str = "postgresql://postgres:postgres@localhost:5432/mandali"
    redis_url: str = "redis://localhost:6379/0"
    media_directory: Path = DATA_DIRECTORY / "media"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    password_hash_rounds: int = 4
    api_port: int = 8000
