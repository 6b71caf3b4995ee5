{% from "reports/templates/parts.html" import format_share, render_change, render_donut, render_swatch %}
{% macro render_figures(row) %}
<td class="number">{{ row.value | format_rupees }}</td>
<td class="number figure">{{ format_share(row.share) }}</td>
{% endmacro %}
<div class="stats">
  <div class="stat">Total sales<strong>{{ summary.total | format_rupees }}</strong></div>
  <div class="stat">Units sold<strong>{{ summary.units_sold | format_count }}</strong></div>
  {{ render_change(summary.comparison, previous_period, is_increase_good=true) }}
</div>
{% if summary.left_out_files %}
<p class="notice">
  Left out of these figures, for repeating rows of an earlier file:
  {{ summary.left_out_files | join(", ", attribute="file_name") }}.
</p>
{% endif %}

{% if summary.total %}
<h2>Sales by category</h2>
<div class="chart">
  {{ render_donut(sectors) }}
  <div>
    <table>
      <thead><tr><th colspan="2">Category</th><th class="number">Sales</th><th class="number">Share</th></tr></thead>
      <tbody>
        {% for row in legend %}
        <tr><td class="key">{{ render_swatch(row.color) }}</td><td>{{ row.label }}</td>{{ render_figures(row) }}</tr>
        {% endfor %}
        <tr class="total"><td colspan="2">Total</td>{{ render_figures({"value": summary.total, "share": 1}) }}</tr>
      </tbody>
    </table>
  </div>
</div>

<h2>Top products</h2>
<table>
  <thead><tr><th colspan="2">Product</th><th>SKU</th><th class="number">Units sold</th><th class="number">Sales</th><th class="number">Share</th></tr></thead>
  <tbody>
    {% for product in top_products %}
    <tr>
      <td class="rank">{{ loop.index }}</td>
      <td>{{ product.name }}</td>
      <td class="sku">{{ product.sku }}</td>
      <td class="number">{{ product.units_sold | format_count }}</td>
      {{ render_figures({"value": product.value, "share": product.value / summary.total}) }}
    </tr>
    {% endfor %}
  </tbody>
</table>

{% if grouped_rows %}
<h2>Categories in “Other”</h2>
<table>
  <thead><tr><th>Category</th><th class="number">Sales</th><th class="number">Share</th></tr></thead>
  <tbody>
    {% for row in grouped_rows %}
    <tr><td>{{ row.label }}</td>{{ render_figures(row) }}</tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}
<p class="footnote">Sales are price × units sold. Each category is rounded to the paisa, and the total is their sum.</p>
{% else %}
<p class="empty">No data in this period</p>
{% endif %}
