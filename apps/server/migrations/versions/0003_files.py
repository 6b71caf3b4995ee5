"""Product files, their rows and their summaries."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    _create_file_tables()
    _create_imported_data_tables()
    op.execute(
        """
        CREATE FUNCTION delete_imported_data() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            DELETE FROM products WHERE file_id = OLD.id;
            DELETE FROM daily_sales WHERE file_id = OLD.id;
            DELETE FROM daily_zone_sales WHERE file_id = OLD.id;
            DELETE FROM monthly_sales WHERE file_id = OLD.id;
            DELETE FROM monthly_product_sales WHERE file_id = OLD.id;
            RETURN NULL;
        END $$;
        CREATE TRIGGER delete_imported_data AFTER DELETE ON product_files
            FOR EACH ROW EXECUTE FUNCTION delete_imported_data();
        """
    )


def _create_file_tables() -> None:
    op.create_table(
        "product_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaces_file_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("error_count", sa.Integer(), nullable=False),
        sa.Column("sales_total", sa.Numeric(precision=28, scale=4), nullable=False),
        sa.Column("first_sale_date", sa.Date(), nullable=True),
        sa.Column("last_sale_date", sa.Date(), nullable=True),
        sa.Column("has_batch_column", sa.Boolean(), nullable=False),
        sa.Column("has_month_first_dates", sa.Boolean(), nullable=False),
        sa.Column("skipped_sheets", postgresql.JSONB(), nullable=False),
        sa.Column("fingerprints", sa.LargeBinary(), nullable=False),
        sa.Column("duplicate_row_count", sa.Integer(), nullable=False),
        sa.Column("is_included_in_reports", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["replaces_file_id"], ["product_files.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["uploaded_by"], ["members.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_product_files_brand_id_sha256",
        "product_files",
        ["brand_id", "sha256"],
        unique=True,
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.create_index(
        "ix_product_files_brand_id_uploaded_at_id",
        "product_files",
        ["brand_id", "uploaded_at", "id"],
    )
    op.create_index(
        "ix_product_files_queued_at",
        "product_files",
        ["queued_at"],
        postgresql_where=sa.text("status IN ('uploaded', 'parsing')"),
    )
    op.create_index("ix_product_files_replaces_file_id", "product_files", ["replaces_file_id"])
    op.create_table(
        "file_overlaps",
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("earlier_file_id", sa.Uuid(), nullable=False),
        sa.Column("repeated_row_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["earlier_file_id"], ["product_files.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["file_id"], ["product_files.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id", "earlier_file_id"),
    )
    op.create_index("ix_file_overlaps_earlier_file_id", "file_overlaps", ["earlier_file_id"])
    op.create_table(
        "row_errors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("cell_texts", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["product_files.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_row_errors_file_id_position", "row_errors", ["file_id", "position"])


def _create_imported_data_tables() -> None:
    op.create_table(
        "products",
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("sku", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("category_key", sa.Text(collation="C"), nullable=False),
        sa.Column("batch", sa.Text(collation="C"), nullable=True),
        sa.Column("price", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column("units_sold", sa.Integer(), nullable=False),
        sa.Column("sale_date", sa.Date(), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("zone", sa.String(32), nullable=True),
        sa.PrimaryKeyConstraint("file_id", "position"),
    )
    op.create_index(
        "ix_products_batch",
        "products",
        ["brand_id", sa.text("lower(batch)")],
        postgresql_where=sa.text("batch IS NOT NULL"),
    )
    op.create_index(
        "ix_products_category",
        "products",
        ["brand_id", "category_key", "sale_date", "file_id", "position"],
    )
    op.create_index("ix_products_sku", "products", ["brand_id", sa.text("lower(sku)"), "sale_date"])
    _create_summary_table("daily_sales", "sale_date", ("category_key", "category"))
    _create_summary_table("daily_zone_sales", "sale_date", has_zone=True)
    _create_summary_table("monthly_sales", "month", ("category_key", "category"))
    _create_summary_table("monthly_product_sales", "month", ("sku", "name"), has_zone=True)
    for name in ("daily_sales", "daily_zone_sales"):
        op.create_index(f"ix_{name}_brand_id_sale_date", name, ["brand_id", "sale_date"])


def _create_summary_table(
    name: str,
    date_column: str,
    key_and_label: tuple[str, str] | None = None,
    *,
    has_zone: bool = False,
) -> None:
    op.create_table(
        name,
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(date_column, sa.Date(), nullable=False),
        sa.Column("sales_value", sa.Numeric(precision=28, scale=4), nullable=False),
        sa.Column("units_sold", sa.BigInteger(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("file_id", "id"),
    )
    if key_and_label:
        key_column, label_column = key_and_label
        op.add_column(name, sa.Column(key_column, sa.Text(collation="C"), nullable=False))
        op.add_column(name, sa.Column(label_column, sa.Text(), nullable=False))
    if has_zone:
        op.add_column(name, sa.Column("zone", sa.String(32), nullable=True))


def downgrade() -> None:
    op.drop_table("monthly_product_sales")
    op.drop_table("monthly_sales")
    op.drop_table("daily_zone_sales")
    op.drop_table("daily_sales")
    op.drop_table("products")
    op.drop_table("row_errors")
    op.drop_table("file_overlaps")
    op.drop_table("product_files")
    op.execute("DROP FUNCTION delete_imported_data")
