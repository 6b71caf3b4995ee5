"""Evidence exports."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "evidence_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("alert_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("include_reporter_details", sa.Boolean(), nullable=False),
        sa.Column("requester_email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("consumer_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name="fk_evidence_exports_brand_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_evidence_exports"),
    )
    op.create_index("ix_evidence_exports_brand_id", "evidence_exports", ["brand_id"])


def downgrade() -> None:
    op.drop_table("evidence_exports")
