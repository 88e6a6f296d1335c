"""Allow media locks"""

from alembic import op

from mandali.core.database import TENANT_ROLE

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # PostgreSQL allows FOR KEY SHARE only to a role that may update a column of the table.
    op.execute(f"GRANT UPDATE (created_at) ON media TO {TENANT_ROLE}")
