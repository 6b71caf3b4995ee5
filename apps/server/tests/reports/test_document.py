import re
from datetime import date

from parakh.reports.exports import document
from parakh.zones.models import Zone
from tests.factories.files import build_sale, create_product_file
from tests.reports.helpers import (
    COUNTERFEIT_Q1,
    SALES_Q1,
    build_category_sales,
    create_export,
    create_q1_alerts,
    download_export,
    export_pdf,
    extract_text,
)


def export_html(client, body):
    return download_export(client, create_export(client, body), "html").text


def list_font_names(pdf):
    fonts = pdf.pages[0]["/Resources"]["/Font"].values()
    return {font.get_object()["/BaseFont"].split("+")[1] for font in fonts}


def test_sales_pdf_has_brand_period_total_change_and_products(session, brand, admin_client):
    sales = [
        build_sale(price="123456.5", units_sold=2),
        build_sale(price="123456.5", sale_date=date(2026, 2, 1)),
    ]
    create_product_file(session, brand, sales)

    text = extract_text(export_pdf(admin_client, SALES_Q1))

    assert "Kesari Herbals" in text
    assert "Q1 · FY 2026–27 (1 Apr – 30 Jun 2026)" in text
    assert "Total sales ₹2,46,913.00" in text
    assert "Change on Q4 · FY 2025–26 +100.0%" in text
    assert "1 Amla Hair Oil HO-200 2 ₹2,46,913.00 100.0%" in text


def test_pdf_is_a4_with_numbered_pages(session, brand, admin_client):
    create_product_file(session, brand, build_category_sales(40))

    pdf = export_pdf(admin_client, SALES_Q1)

    assert [round(length) for length in pdf.pages[0].mediabox.upper_right] == [595, 842]
    assert re.findall(r"Page \d of \d", extract_text(pdf)) == ["Page 1 of 2", "Page 2 of 2"]


def test_forty_categories_give_six_sectors_and_are_all_listed(session, brand, admin_client):
    create_product_file(session, brand, build_category_sales(40))

    html = export_html(admin_client, SALES_Q1)

    assert html.count("<path d=") == 6
    assert "Other (35 categories)" in html
    assert len(set(re.findall(r"Category \d+", html))) == 40


def test_categories_past_the_list_limit_share_one_row(session, brand, admin_client, monkeypatch):
    monkeypatch.setattr(document, "MAX_LISTED_CATEGORY_COUNT", 1)
    create_product_file(session, brand, build_category_sales(8))

    text = extract_text(export_pdf(admin_client, SALES_Q1))

    assert "2 more, listed in the summary CSV ₹3.00" in text


def test_hindi_and_tamil_use_their_own_fonts(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(name="சந்தன சோப்பு", category="केश तेल")])

    font_names = list_font_names(export_pdf(admin_client, SALES_Q1))

    assert font_names == {"Noto Sans", "Noto Sans Bold", "Noto Sans Devanagari", "Noto Sans Tamil"}


def test_html_is_self_contained_and_escapes_names(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(name="<script>", category="<img src=x>")])

    html = export_html(admin_client, SALES_Q1)

    assert "&lt;script&gt;" in html
    assert not re.search(r"<(script|img|link)|url\(", html)


def test_sales_pdf_names_a_left_out_file(session, brand, admin_client):
    create_product_file(session, brand, file_name="Copy.xlsx", is_included_in_reports=False)

    assert "earlier file: Copy.xlsx" in extract_text(export_pdf(admin_client, SALES_Q1))


def test_empty_period_says_so(admin_client):
    assert "No data in this period" in export_html(admin_client, COUNTERFEIT_Q1)


def test_counterfeit_pdf_has_risk_rates_and_state_coverage(session, brand, admin_client):
    create_product_file(session, brand, [build_sale(state="Goa", units_sold=40_000), build_sale()])
    create_q1_alerts(session, brand, 5, zone=Zone.WEST, product_sku="HO-200")

    text = extract_text(export_pdf(admin_client, COUNTERFEIT_Q1))

    assert "West Medium 5 100.0%" in text
    assert "West 5 40,000 12.5" in text
    assert "Amla Hair Oil HO-200 5 40,001 12.5" in text
    assert "50.0% of this period’s sales rows have a state" in text


def test_counterfeit_pdf_says_when_the_sales_cover_part_of_the_period(session, brand, admin_client):
    create_product_file(
        session, brand, [build_sale(sale_date=date(2026, 4, day)) for day in (1, 30)]
    )
    create_q1_alerts(session, brand)

    assert "The sales cover 1 Apr – 30 Apr 2026" in export_html(admin_client, COUNTERFEIT_Q1)


def test_counterfeit_pdf_states_its_filter(admin_client):
    html = export_html(admin_client, COUNTERFEIT_Q1 | {"hideDismissed": True})

    assert "Dismissed reports are left out" in html
