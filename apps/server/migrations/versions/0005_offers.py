"""Offers and their images."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "offer_images",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "brand_id", sa.Uuid, sa.ForeignKey("brands.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_offer_images_brand_id", "offer_images", ["brand_id"])

    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "brand_id", sa.Uuid, sa.ForeignKey("brands.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("client_id", sa.Text),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("discount_text", sa.Text, nullable=False),
        sa.Column(
            "image_id",
            sa.Uuid,
            sa.ForeignKey("offer_images.id", deferrable=True, initially="DEFERRED"),
        ),
        sa.Column("zones", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        sa.UniqueConstraint("brand_id", "client_id"),
    )
    op.create_index("ix_offers_brand_id_ends_at", "offers", ["brand_id", "ends_at"])
    op.create_index("ix_offers_image_id", "offers", ["image_id"])


def downgrade() -> None:
    op.drop_table("offers")
    op.drop_table("offer_images")
