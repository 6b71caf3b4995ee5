"""The notification outbox."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def _build_content_columns() -> list[sa.schema.SchemaItem]:
    return [
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("target_id", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "brand_id", sa.Uuid, sa.ForeignKey("brands.id", ondelete="CASCADE"), nullable=False
        ),
        *_build_content_columns(),
        sa.Index("ix_notifications_brand_id", "brand_id"),
    )
    op.create_table(
        "notification_deliveries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "member_id", sa.Uuid, sa.ForeignKey("members.id", ondelete="CASCADE"), nullable=False
        ),
        *_build_content_columns(),
        sa.Index("ix_notification_deliveries_member_id_created_at", "member_id", "created_at"),
    )
    op.create_table(
        "notification_email_throttles",
        sa.Column(
            "member_id", sa.Uuid, sa.ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("next_email_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("notification_email_throttles")
    op.drop_table("notification_deliveries")
    op.drop_table("notifications")
