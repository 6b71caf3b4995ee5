{# WeasyPrint and the phones' web views both print this, so it uses no script and no external resource. #}
<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  <meta name="generator" content="Parakh">
  <title>{% block title %}{% endblock %} · {{ self.subtitle() }} · {{ brand_name }}</title>
  <style>
    @page {
      size: A4;
      margin: 16mm 16mm 20mm;
      color: #59626C;
      font-size: 8pt;
      @bottom-left { content: "Made with Parakh"; }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); }
    }
    html {
      {# Each Indic family is named: the fallback takes some Tamil letters from Noto Sans Grantha. #}
      font-family: "Noto Sans", "Noto Sans Devanagari", "Noto Sans Tamil", "Noto Sans Bengali",
        "Noto Sans Telugu", "Noto Sans Kannada", "Noto Sans Malayalam", "Noto Sans Gujarati",
        "Noto Sans Gurmukhi", "Noto Sans Oriya", sans-serif;
      color: #161A1F;
      font-size: 9.5pt;
      line-height: 1.45;
      -webkit-print-color-adjust: exact;
    }
    body { margin: 0; overflow-wrap: anywhere; }
    h1 { margin: 7mm 0 0; font-size: 22pt; line-height: 1.2; }
    h2 { margin: 8mm 0 1.5mm; font-size: 12pt; break-after: avoid; }
    h3 { margin: 5mm 0 1mm; font-size: 10pt; break-after: avoid; }
    p { margin: 0 0 2mm; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 1.5mm 0 1.5mm 4mm; border-bottom: 0.5pt solid #DDE2E6; text-align: left; vertical-align: top; }
    th:first-child, td:first-child { padding-left: 0; }
    th { border-bottom-color: #939CA6; color: #59626C; font-size: 8pt; white-space: nowrap; }
    .masthead { display: flex; align-items: center; padding-bottom: 4mm; border-bottom: 1.5pt solid #14C4A6; }
    .masthead svg { flex: none; width: 8mm; height: 8mm; }
    .wordmark { flex: none; margin: 0 8mm 0 2.5mm; font-size: 14pt; font-weight: 700; }
    .issuer { flex: 1; text-align: right; }
    .subtitle { margin: 1mm 0 6mm; color: #59626C; font-size: 11pt; }
    .stats { display: flex; gap: 3mm; break-inside: avoid; }
    .stat { flex: auto; padding: 3mm 4mm; border-radius: 2.5mm; background: #F2F4F5; color: #59626C; font-size: 8pt; }
    .stat strong { display: block; color: #161A1F; font-size: 15pt; line-height: 1.35; }
    .notice { margin: 3mm 0 0; padding: 2.5mm 4mm; border-radius: 2.5mm; background: #FDF1E3; break-inside: avoid; }
    .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .total td { border-bottom: none; font-weight: 700; }
    .nowrap { white-space: nowrap; }
    .muted { color: #59626C; }
    .footnote { margin-top: 2mm; color: #59626C; font-size: 8pt; }
    .unbroken { break-inside: avoid; }
    {% block styles %}{% endblock %}
  </style>
</head>
<body>
  <header class="masthead">
    <svg viewBox="0 0 100 100" aria-hidden="true">
      <rect width="100" height="100" rx="28" fill="#14C4A6"/>
      <path fill="#0A1F14" d="M50 22C58 27.5 66 30 75.5 31C76 52 69 69 50 78C31 69 24 52 24.5 31C34 30 42 27.5 50 22Z"/>
      <path fill="none" stroke="#14C4A6" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" d="M39.4 49.2L46.7 56.9L60.5 41"/>
    </svg>
    <div class="wordmark">Parakh</div>
    <div class="issuer">
      <strong>{{ brand_name }}</strong><br>
      <span class="footnote">Made {{ created_at | format_date_time }} IST</span>
    </div>
  </header>
  <h1>{{ self.title() }}</h1>
  <p class="subtitle">{% block subtitle %}{% endblock %}</p>
  {% block content %}{% endblock %}
</body>
</html>
