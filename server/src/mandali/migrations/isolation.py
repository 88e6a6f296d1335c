"""Row-level security, which Alembic does not generate. Released migrations call these functions: only add to them."""

from alembic import op

from mandali.core.database import TENANT_ROLE

CURRENT_ORG_ID = "NULLIF(current_setting('app.org_id', true), '')::uuid"


def create_tenant_role() -> None:
    # A role belongs to the cluster, so another database may have created it, or be creating it now.
    for statement in (f"CREATE ROLE {TENANT_ROLE} NOLOGIN", f"GRANT {TENANT_ROLE} TO CURRENT_USER"):
        op.execute(f"DO $$ BEGIN {statement}; EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL; END $$")


def isolate_table(table_name: str, privileges: str = "SELECT, INSERT, UPDATE", org_column: str = "org_id") -> None:
    """Give the tenant role `privileges` on the rows of the current organization only."""
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    # The subquery makes PostgreSQL read the setting once per statement, not once per row.
    op.execute(f"CREATE POLICY organization_scope ON {table_name} USING ({org_column} = (SELECT {CURRENT_ORG_ID}))")
    op.execute(f"GRANT {privileges} ON {table_name} TO {TENANT_ROLE}")
