"""Let the tenant role set updated_at on a placeholder user"""

from alembic import op

from mandali.core.database import TENANT_ROLE

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute(f"GRANT INSERT (updated_at) ON users TO {TENANT_ROLE}")
