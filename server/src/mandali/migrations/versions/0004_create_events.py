"""Create events"""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "events",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("applied_hashes", sa.ARRAY(sa.LargeBinary()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "scheduled",
                "rejected",
                "cancelled",
                "completed",
                name="eventstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("status <> 'rejected' OR reason IS NOT NULL", name=op.f("ck_events_reason_when_rejected")),
        sa.CheckConstraint(
            "status IN ('requested', 'scheduled', 'rejected', 'cancelled')", name=op.f("ck_events_status")
        ),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_events_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_events_org_id_created_by"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "decided_by"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_events_org_id_decided_by"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_events_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_org_id_ends_at"), "events", ["org_id", "ends_at"], unique=False)
    op.create_index(op.f("ix_events_org_id_starts_at_id"), "events", ["org_id", "starts_at", "id"], unique=False)
    op.create_index(
        op.f("ix_events_org_id_status_starts_at"), "events", ["org_id", "status", "starts_at"], unique=False
    )
    op.create_table(
        "attendance",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined", sa.Boolean(), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attended", sa.Boolean(), nullable=True),
        sa.Column("marked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "event_id"], ["events.org_id", "events.id"], name=op.f("fk_attendance_org_id_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_attendance_org_id_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_attendance_org_id")),
        sa.PrimaryKeyConstraint("org_id", "event_id", "user_id", name=op.f("pk_attendance")),
    )
    op.create_index(op.f("ix_attendance_org_id_user_id"), "attendance", ["org_id", "user_id"], unique=False)
    isolate_table("events")
    isolate_table("attendance")
