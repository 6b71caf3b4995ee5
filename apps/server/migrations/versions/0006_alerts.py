"""Counterfeit reports, their history and members' read state."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

SEARCHED_COLUMNS = ["product_sku", "batch", "city", "state", "shop_name", "description"]


def upgrade() -> None:
    _create_reports_table()
    _create_search_indexes()
    _create_history_table()
    _create_read_state_tables()


def downgrade() -> None:
    op.drop_table("alert_read_overrides")
    op.drop_table("alert_read_watermarks")
    op.drop_table("alert_history_entries")
    op.drop_table("counterfeit_reports")


def _create_reports_table() -> None:
    op.create_table(
        "counterfeit_reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "brand_id", sa.Uuid(), sa.ForeignKey("brands.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("product_sku", sa.Text()),
        sa.Column("batch", sa.Text()),
        sa.Column("shop_name", sa.Text()),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("consumer_id", sa.Uuid(), sa.ForeignKey("consumers.id", ondelete="SET NULL")),
        sa.Column("consumer_external_id", sa.Text()),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("city", sa.Text()),
        sa.Column("state", sa.Text()),
        sa.Column("zone", sa.String(32)),
        sa.Column("photo_sha256", sa.Text()),
        sa.Column("photo_extension", sa.Text()),
        sa.Column("photo_error", sa.String(32)),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("brand_id", "external_id"),
        sa.Index(None, "brand_id", "reported_at", "id", postgresql_include=["zone", "status"]),
        sa.Index(None, "brand_id", "status", "reported_at"),
        sa.Index(None, "brand_id", "zone", "reported_at"),
        sa.Index(None, "brand_id", "sequence_number"),
        *(
            sa.Index(None, column, postgresql_where=sa.text(f"{column} IS NOT NULL"))
            for column in ("consumer_id", "photo_sha256", "consumer_external_id")
        ),
    )


def _create_search_indexes() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        "ix_counterfeit_reports_search",
        "counterfeit_reports",
        SEARCHED_COLUMNS,
        postgresql_using="gin",
        postgresql_ops=dict.fromkeys(SEARCHED_COLUMNS, "gin_trgm_ops"),
    )
    op.create_index(
        "ix_counterfeit_reports_sku",
        "counterfeit_reports",
        ["brand_id", sa.text('lower(product_sku COLLATE "C")')],
    )


def _create_history_table() -> None:
    op.create_table(
        "alert_history_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("counterfeit_reports.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("status", sa.String(32)),
        sa.Column("note", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def _create_read_state_tables() -> None:
    op.create_table(
        "alert_read_watermarks",
        sa.Column(
            "member_id",
            sa.Uuid(),
            sa.ForeignKey("members.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
    )
    op.create_table(
        "alert_read_overrides",
        sa.Column(
            "member_id",
            sa.Uuid(),
            sa.ForeignKey("members.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("counterfeit_reports.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
    )
