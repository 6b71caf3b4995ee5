{% macro format_share(share) %}{{ "%.1f" | format(share * 100) }}%{% endmacro %}

{% macro render_swatch(color) %}<span class="swatch" style="background: {{ color }}"></span>{% endmacro %}

{% macro render_donut(sectors) %}
<svg class="donut" viewBox="-51 -51 102 102" role="img" aria-label="Pie chart of the table beside it">
  {% for sector in sectors %}
  <path d="{{ sector.path }}" fill="{{ sector.color }}" stroke="{{ '#FFFFFF' if loop.length > 1 else 'none' }}" stroke-width="0.6"/>
  {% endfor %}
</svg>
{% endmacro %}

{% macro render_change(comparison, previous_period, is_increase_good) %}
{% if comparison %}
{% set percent = comparison.change_percent | round(1) %}
<div class="stat">
  Change on {{ previous_period }}
  {% if percent == 0 %}
  <strong>None</strong>
  {% else %}
  <strong class="{{ 'good' if (percent > 0) == is_increase_good else 'bad' }}">{{ "+" if percent > 0 else "−" }}{{ percent | abs }}%</strong>
  {% endif %}
</div>
{% endif %}
{% endmacro %}
