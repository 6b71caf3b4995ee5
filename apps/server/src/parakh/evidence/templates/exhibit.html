{% macro fact(label, value) %}
  {% if value %}<p><span class="muted">{{ label }}</span><span class="text">{{ value }}</span></p>{% endif %}
{% endmacro %}
{% set report, consumer = exhibit.report, exhibit.consumer %}
<section class="exhibit">
  <h3>{{ exhibit.number }}. {{ exhibit.product_label or "Product not given" }}</h3>
  {% if exhibit.photo_file_name %}
    <img class="photo" src="{{ photo_urls[exhibit.number] }}" alt="Photo of report {{ exhibit.number }}">
  {% endif %}
  <div class="facts">
    {{ fact("Description", exhibit.description) }}
    {{ fact("SKU", report.product_sku) }}
    {{ fact("Batch", report.batch) }}
    {{ fact("Shop", exhibit.shop_name) }}
    {{ fact("Place", exhibit.location_name ~ " (%.5f, %.5f)" | format(report.lat, report.lng)) }}
    {{ fact("Reporter", ["Reporter " ~ exhibit.reporter_number, consumer and consumer.name] | select | join(": ")) }}
    {{ fact("Phone", consumer and consumer.phone) }}
    {{ fact("Email", consumer and consumer.email) }}
    {{ fact("Received", report.created_at | format_date_time) }}
    {{ fact("Photo", exhibit.photo_file_name) }}
    <p><span class="muted">Report ID</span><code>{{ report.id }}</code></p>
  </div>
  {% if report.photo_sha256 %}
    <div class="facts" style="clear: both">
      <p><span class="muted">Arrival hash</span><code>{{ report.photo_sha256 }}</code></p>
    </div>
  {% endif %}
  <table class="history">
    <thead><tr><th style="width: 34mm">Time (IST)</th><th style="width: 19mm">Status</th><th style="width: 46mm">By</th><th>Note</th></tr></thead>
    <tr>
      <td class="nowrap">{{ report.reported_at | format_date_time }}</td>
      <td>New</td>
      <td>Reporter {{ exhibit.reporter_number }}</td>
      <td>Reported in the consumer app</td>
    </tr>
    {% for entry in exhibit.history %}
      <tr>
        <td class="nowrap">{{ entry.created_at | format_date_time }}</td>
        <td class="nowrap">{{ (entry.status or "unchanged") | capitalize }}</td>
        <td>{{ entry.author_email or "A former member" }}</td>
        <td class="text">{{ entry.note or "" }}</td>
      </tr>
    {% endfor %}
  </table>
</section>
