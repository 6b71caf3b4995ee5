{% extends "core/templates/document.html" %}
{% block title %}{{ summary.type | capitalize }} report{% endblock %}
{% block subtitle %}{{ period }}{% if dates != period %} ({{ dates }}){% endif %}{% endblock %}
{% block styles %}
    th, td { padding-top: 1.2mm; padding-bottom: 1.2mm; }
    .stat strong.good { color: #087A66; }
    .stat strong.bad { color: #C0362C; }
    .chart { display: flex; align-items: center; gap: 9mm; break-inside: avoid; }
    .chart > div { flex: 1; }
    .donut { flex: none; width: 54mm; height: 54mm; }
    .swatch { display: inline-block; width: 2.6mm; height: 2.6mm; border-radius: 50%; }
    .key { width: 5mm; }
    .key + * { padding-left: 0; }
    .rank { width: 6mm; color: #59626C; }
    .rank + * { padding-left: 0; }
    .sku { width: 30mm; color: #59626C; }
    .figure { width: 17mm; }
    .risk { padding: 0.3mm 2mm; border-radius: 2mm; background: #F2F4F5; font-size: 8pt; font-weight: 700; white-space: nowrap; }
    .risk-low { background: #FAF3CF; color: #6B5A00; }
    .risk-medium { background: #FDE7CE; color: #8A4B00; }
    .risk-high { background: #FFDEDE; color: #A82A21; }
    .empty { margin: 24mm 0; color: #59626C; font-size: 14pt; text-align: center; }
{% endblock %}
{% block content %}
{% include "reports/templates/" ~ summary.type ~ "_sections.html" %}
{% endblock %}
