"""Rising hotspot notices."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "hotspot_notified_reports",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["counterfeit_reports.id"],
            name="fk_hotspot_notified_reports_report_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", name="pk_hotspot_notified_reports"),
    )


def downgrade() -> None:
    op.drop_table("hotspot_notified_reports")
