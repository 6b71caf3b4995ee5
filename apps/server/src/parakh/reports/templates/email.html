{% extends "core/templates/email.html" %}
{% macro render_fact(label, value) %}
<tr>
  <td style="padding:10px 16px 10px 0;border-top:1px solid #DDE2E6;color:#59626C;white-space:nowrap;vertical-align:top">{{ label }}</td>
  <td style="padding:10px 0;border-top:1px solid #DDE2E6;text-align:right">{{ value }}</td>
</tr>
{% endmacro %}
{% block heading %}{{ title }}{% endblock %}
{% block content %}
<p style="margin:0 0 20px">
  {{ sender.email }} sent you this report for <strong>{{ sender.brand_name }}</strong>. It is
  attached as a {{ export.format | upper }} file.
</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:14px">
  {{ render_fact("Period", dates) }}
  {{ render_fact("Figures as of", export.created_at | format_date_time ~ " IST") }}
  {% if export.hide_dismissed %}
  {{ render_fact("Filter", "Dismissed reports are left out") }}
  {% endif %}
  {{ render_fact("Attachment", export.file_name) }}
</table>
{% endblock %}
{% block footer %}Reply to this email to reach {{ sender.email }}.{% endblock %}
