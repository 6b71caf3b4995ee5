{% extends "core/templates/document.html" %}

{% block title %}Evidence pack{% endblock %}

{% block subtitle -%}
  Suspected counterfeits
  {%- if city %} reported in {{ city.value }}{{ " and elsewhere" if city_count > 1 }}{% endif %} · {{ period | format_date_range }}
{%- endblock %}

{% block styles %}
  {# Measuring every cell for automatic column widths doubles the time of a large pack. #}
  .fixed, .history { table-layout: fixed; }
  .top-values { display: flex; gap: 7mm; margin-top: 4mm; align-items: flex-start; }
  .top-values > div { flex: 1; }
  .plot { width: 100%; margin-bottom: 2mm; border-radius: 2.5mm; background: #F2F4F5; }
  .exhibit { margin-top: 5mm; padding-top: 3mm; border-top: 0.75pt solid #939CA6; break-inside: avoid; }
  h2 + .exhibit { margin-top: 0; }
  .exhibit h3 { margin: 0 0 2mm; }
  .photo { float: right; max-width: 58mm; max-height: 58mm; margin-bottom: 2mm; border-radius: 1.5mm; }
  .photo + .facts { margin-right: 62mm; }
  .facts p { margin: 0 0 0.6mm; padding-left: 24mm; }
  .facts .muted { display: inline-block; width: 24mm; margin-left: -24mm; }
  .text { white-space: pre-line; }
  .history { clear: both; font-size: 8.5pt; }
  .history th, .history td { padding-top: 1mm; padding-bottom: 1mm; }
  .history tr:last-child td { border-bottom: none; }
  code { font-family: "Noto Sans Mono", monospace; font-size: 7.5pt; }
{% endblock %}

{% block content %}
  <h2>Summary</h2>
  <div class="stats">
    <div class="stat">Reports<strong>{{ exhibits | length }}</strong></div>
    <div class="stat">Reporters<strong>{{ exhibits | map(attribute="reporter_number") | max }}</strong></div>
    <div class="stat">Photos<strong>{{ photo_urls | length }}</strong></div>
    {% for status, count in status_counts %}
      <div class="stat">{{ status | capitalize }}<strong>{{ count }}</strong></div>
    {% endfor %}
  </div>
  <div class="top-values">
    {% for heading, counts in top_values.items() if counts %}
      <div>
        <table>
          <thead><tr><th>{{ heading }}</th><th class="number">Reports</th></tr></thead>
          {% for count in counts %}
            <tr><td>{{ count.value }}</td><td class="number">{{ count.report_count }}</td></tr>
          {% endfor %}
        </table>
      </div>
    {% endfor %}
  </div>
  <p class="notice">
    This pack records what consumers reported and what {{ brand_name }} noted. Parakh has not
    verified the reports.
    {% if export.include_reporter_details %}
      <strong>It holds reporters’ names and contact details, and their original photos.</strong>
    {% else %}
      Reporters are numbered. Their names, and phone numbers and email addresses in the
      reports’ text, are left out, and the photos are copies without EXIF data.
    {% endif %}
  </p>

  <div class="unbroken">
    <h2>Locations</h2>
    {% if plot.markers | length > 1 %}
      {% include "evidence/templates/plot.svg" %}
      <p class="footnote">
        North is up. A red marker shows its report’s number; a dark one counts several reports.
      </p>
    {% endif %}
  </div>
  <table class="fixed">
    <thead><tr><th style="width: 56mm">Shop and place</th><th style="width: 36mm">Coordinates of the first</th><th>Report numbers</th></tr></thead>
    {% for group in locations %}
      <tr>
        <td>{{ group[0].shop_name or "Shop not given" }}<br><span class="muted">{{ group[0].location_name }}</span></td>
        <td class="nowrap">{{ "%.5f, %.5f" | format(group[0].report.lat, group[0].report.lng) }}</td>
        <td>{{ group | map(attribute="number") | join(", ") }}</td>
      </tr>
    {% endfor %}
  </table>

  <h2>Timeline</h2>
  <table class="fixed">
    <thead><tr><th style="width: 7mm">No.</th><th style="width: 38mm">Reported (IST)</th><th>Product</th><th>Shop or place</th><th style="width: 22mm">Status</th></tr></thead>
    {% for exhibit in exhibits %}
      <tr>
        <td class="nowrap">{{ exhibit.number }}</td>
        <td class="nowrap">{{ exhibit.report.reported_at | format_date_time }}</td>
        <td>{{ exhibit.product_label or "Not given" }}</td>
        <td>{{ exhibit.shop_name or exhibit.location_name }}</td>
        <td class="nowrap">{{ exhibit.report.status | capitalize }}</td>
      </tr>
    {% endfor %}
  </table>

  <h2>Reports, photos and status history</h2>
  {% for exhibit in exhibits %}
    {% include "evidence/templates/exhibit.html" %}
  {% endfor %}

  <div class="unbroken">
    <h2>Checking this pack</h2>
    <p>
      <code>SHA256SUMS</code> lists the SHA-256 hash of every other file in the ZIP. In the
      extracted folder, <code>sha256sum -c SHA256SUMS</code> shows whether a file differs from that
      list. An arrival hash was taken from the original photo when Parakh received it.
      {% if export.include_reporter_details %}
        The files in <code>photos/</code> are those originals.
      {% else %}
        The files in <code>photos/</code> are copies, so their own hashes differ from it.
      {% endif %}
    </p>
    <p class="footnote">Pack {{ export.id }} · Exported by {{ export.requester_email }}</p>
  </div>
{% endblock %}
