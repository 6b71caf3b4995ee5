"""Report exports."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "report_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("hide_dismissed", sa.Boolean(), nullable=False),
        sa.Column("format", sa.String(32), nullable=False),
        sa.Column("export_scope", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("stored_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sent_to", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("unsent_to", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("last_sent_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_report_exports"),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name="fk_report_exports_brand_id", ondelete="CASCADE"
        ),
    )
    op.create_index(
        "ix_report_exports_brand_id_created_at_id",
        "report_exports",
        ["brand_id", "created_at", "id"],
    )
    op.create_index(
        "ix_report_exports_created_at",
        "report_exports",
        ["created_at"],
        postgresql_where=sa.text("status = 'pending'"),
    )


def downgrade() -> None:
    op.drop_table("report_exports")
