"""Index the foreign keys that a member link or the upload cleanup follows, and store each event's counts."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

REQUIRED_REFERENCES = [("payments", "submitted_by"), ("payments", "member_user_id"), ("dues", "created_by")]
OPTIONAL_REFERENCES = [("payments", "counterparty_user_id"), ("payments", "verified_by"), ("payments", "image_key")]


def upgrade() -> None:
    for table_name, column_name in REQUIRED_REFERENCES + OPTIONAL_REFERENCES:
        is_optional = (table_name, column_name) in OPTIONAL_REFERENCES
        op.create_index(
            f"ix_{table_name}_org_id_{column_name}",
            table_name,
            ["org_id", column_name],
            postgresql_where=sa.text(f"{column_name} IS NOT NULL") if is_optional else None,
        )
    op.create_index(
        "ix_attendance_going",
        "attendance",
        ["org_id", "event_id", "responded_at", "user_id"],
        postgresql_where=sa.text("joined"),
    )
    op.add_column("events", sa.Column("going_count", sa.BigInteger(), server_default="0", nullable=False))
    op.add_column("events", sa.Column("attended_count", sa.BigInteger(), server_default="0", nullable=False))
    op.execute("""
        CREATE FUNCTION count_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE events SET
                going_count = going_count + (NEW.joined IS TRUE)::int - (OLD.joined IS TRUE)::int,
                attended_count = attended_count + (NEW.attended IS TRUE)::int - (OLD.attended IS TRUE)::int
            WHERE org_id = coalesce(NEW.org_id, OLD.org_id) AND id = coalesce(NEW.event_id, OLD.event_id);
            RETURN NULL;
        END $$""")
    op.execute("""
        CREATE TRIGGER count_attendance AFTER INSERT OR DELETE OR UPDATE OF joined, attended ON attendance
        FOR EACH ROW EXECUTE FUNCTION count_attendance()""")
    op.execute("""
        UPDATE events SET (going_count, attended_count) = (
            SELECT count(*) FILTER (WHERE joined), count(*) FILTER (WHERE attended)
            FROM attendance WHERE org_id = events.org_id AND event_id = events.id
        )""")
