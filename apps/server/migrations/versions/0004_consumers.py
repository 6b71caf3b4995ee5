"""Consumers, the index that searches them, and their consent history."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# The four characters at each position of the text, behind a prefix of the brand's id.
CREATE_NGRAM_FUNCTION = """
CREATE FUNCTION get_search_ngrams(brand_id uuid, search_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT
RETURN array_to_tsvector(ARRAY(
    SELECT left(brand_id::text, 8) || substr(search_text, start_index, 4)
    FROM generate_series(1, length(search_text)) AS start_index
))
"""
SEARCH_TEXT = (
    "lower(name || chr(10) || coalesce(email, '') || chr(10)"
    " || coalesce(phone, '') || chr(10) || coalesce(city, ''))"
)
MONTH_DAY = "extract(month FROM {0}) * 100 + extract(day FROM {0})"


def upgrade() -> None:
    op.create_table(
        "consumers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text()),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text()),
        sa.Column("phone", sa.Text()),
        sa.Column("city", sa.Text()),
        sa.Column("state", sa.Text()),
        sa.Column("zone", sa.String(32)),
        sa.Column("birthday", sa.Date()),
        sa.Column("anniversary", sa.Date()),
        sa.Column("consent", sa.Boolean(), nullable=False),
        sa.Column("consent_changed_at", sa.DateTime(timezone=True)),
        sa.Column("consent_source", sa.String(32)),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "name_key",
            sa.Text(collation="C"),
            sa.Computed("lower(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text", sa.Text(), sa.Computed(SEARCH_TEXT, persisted=True), nullable=False
        ),
        sa.Column(
            "birthday_key",
            sa.SmallInteger(),
            sa.Computed(MONTH_DAY.format("birthday"), persisted=True),
        ),
        sa.Column(
            "anniversary_key",
            sa.SmallInteger(),
            sa.Computed(MONTH_DAY.format("anniversary"), persisted=True),
        ),
        sa.PrimaryKeyConstraint("id", name="pk_consumers"),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name="fk_consumers_brand_id", ondelete="CASCADE"
        ),
        sa.UniqueConstraint("brand_id", "external_id", name="uq_consumers_brand_id_external_id"),
    )
    for columns in (
        ["brand_id", "email"],
        ["brand_id", "phone"],
        ["brand_id", "name_key", "id"],
        ["brand_id", "birthday_key", "name_key", "id"],
        ["brand_id", "anniversary_key", "name_key", "id"],
    ):
        op.create_index(f"ix_consumers_{'_'.join(columns)}", "consumers", columns)
    op.execute(CREATE_NGRAM_FUNCTION)
    op.create_index(
        "ix_consumers_search_ngrams",
        "consumers",
        [sa.text("get_search_ngrams(brand_id, search_text)")],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )

    op.create_table(
        "consent_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "consumer_id",
            sa.Uuid(),
            sa.ForeignKey("consumers.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("consent", sa.Boolean(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_consent_changes_consumer_id", "consent_changes", ["consumer_id"])


def downgrade() -> None:
    op.drop_table("consent_changes")
    op.drop_table("consumers")
    op.execute("DROP FUNCTION get_search_ngrams")
