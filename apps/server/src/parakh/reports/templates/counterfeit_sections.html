{% from "reports/templates/parts.html" import format_share, render_change, render_donut, render_swatch %}
{% macro render_rate_headings() %}
<th class="number">Reports</th><th class="number">Units sold</th><th class="number">Per lakh units</th>
{% endmacro %}
{% macro render_rate(figures) %}
<td class="number">{{ figures.report_count | format_count }}</td>
<td class="number">{{ figures.units_sold | format_count }}</td>
<td class="number">{{ "–" if figures.rate is none else "%.1f" | format(figures.rate) }}</td>
{% endmacro %}
<div class="stats">
  <div class="stat">Reports in India<strong>{{ summary.total | format_count }}</strong></div>
  <div class="stat">High-risk zones<strong>{{ summary.zones | selectattr("risk_level", "eq", "high") | list | length }} of {{ summary.zones | length }}</strong></div>
  {% if summary.outside_india_count %}
  <div class="stat">Outside India, not charted<strong>{{ summary.outside_india_count | format_count }}</strong></div>
  {% endif %}
  {{ render_change(summary.comparison, previous_period, is_increase_good=false) }}
</div>
<p class="footnote">Dismissed reports are {{ "left out of" if hide_dismissed else "included in" }} every figure.</p>

{% if summary.total %}
<h2>Reports by zone</h2>
<div class="chart">
  {{ render_donut(sectors) }}
  <div>
    <table>
      <thead><tr><th colspan="2">Zone</th><th>Risk</th><th class="number">Reports</th><th class="number">Share</th></tr></thead>
      <tbody>
        {% for figures in summary.zones %}
        <tr>
          <td class="key">{{ render_swatch(zone_colors[figures.zone]) }}</td>
          <td>{{ figures.zone.label }}</td>
          <td><span class="risk risk-{{ figures.risk_level }}">{{ figures.risk_level | capitalize }}</span></td>
          <td class="number">{{ figures.report_count | format_count }}</td>
          <td class="number figure">{{ format_share(figures.share) }}</td>
        </tr>
        {% endfor %}
        <tr class="total"><td colspan="3">Total</td><td class="number">{{ summary.total | format_count }}</td><td class="number">{{ format_share(1) }}</td></tr>
      </tbody>
    </table>
  </div>
</div>

<section class="unbroken">
  <h2>Reports per lakh units sold</h2>
  {% if summary.state_coverage is none %}
  <p class="muted">There are no sales in this period to measure the reports against.</p>
  {% else %}
  <table>
    <thead><tr><th>Zone</th>{{ render_rate_headings() }}</tr></thead>
    <tbody>
      {% for figures in summary.zones %}
      <tr><td>{{ figures.zone.label }}</td>{{ render_rate(figures) }}</tr>
      {% endfor %}
    </tbody>
  </table>
  <p class="footnote">
    {{ format_share(summary.state_coverage) }} of this period’s sales rows have a state, and only
    those count towards a zone. No rate is shown below {{ summary.minimum_units | format_count }} units.
    {% if summary.partial_sales_dates %}
    The sales cover {{ summary.partial_sales_dates | format_date_range }}, so any reports from other days raise the rates.
    {% endif %}
  </p>
  {% endif %}
</section>

{% if summary.products %}
<section class="unbroken">
  <h2>Most reported products</h2>
  <table>
    <thead><tr><th colspan="2">Product</th><th>SKU</th>{{ render_rate_headings() }}</tr></thead>
    <tbody>
      {% for figures in summary.products %}
      <tr>
        <td class="rank">{{ loop.index }}</td>
        <td>{{ figures.name or "Not in the brand’s files" }}</td>
        <td class="sku">{{ figures.sku }}</td>
        {{ render_rate(figures) }}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}
{% else %}
<p class="empty">No data in this period</p>
{% endif %}
