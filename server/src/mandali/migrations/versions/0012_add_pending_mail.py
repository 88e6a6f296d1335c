"""Store the mail that is not yet sent to the operator."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "pending_mail",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("ticket_id", sa.Uuid(), sa.ForeignKey("support_tickets.id", ondelete="CASCADE"), nullable=False),
        sa.Column("reply_id", sa.Uuid(), nullable=True),
        sa.Column("failure_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id", "reply_id"], ["support_replies.ticket_id", "support_replies.id"], ondelete="CASCADE"
        ),
    )
    # The previous release's task retried for up to 9 hours. It no longer runs, so its mail is queued again.
    op.execute("""
        INSERT INTO pending_mail (ticket_id, reply_id)
        SELECT ticket_id, reply_id FROM (
            SELECT id AS ticket_id, NULL::uuid AS reply_id, created_at FROM support_tickets
            UNION ALL SELECT ticket_id, id, created_at FROM support_replies WHERE author = 'requester'
        ) messages
        JOIN support_tickets ON support_tickets.id = ticket_id
        WHERE recipient = 'operator' AND last_author = 'requester' AND messages.created_at > now() - interval '9 hours'
        ORDER BY messages.created_at""")
