from alembic import command
from alembic.config import Config


def create_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "mandali:migrations")
    config.set_main_option("file_template", "%%(rev)s_%%(slug)s")
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_config(database_url), revision)
