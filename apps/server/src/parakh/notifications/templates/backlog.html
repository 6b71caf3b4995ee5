{% extends "core/templates/email.html" %}
{% from "core/templates/email_button.html" import render_button %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
{% for delivery in backlog.newest %}
<p style="margin:0;padding:12px 0;border-top:1px solid #DDE2E6">
  {% if delivery.title != heading %}
  <strong>{{ delivery.title }}</strong><br>
  {% endif %}
  {{ delivery.body }}<br>
  <span style="color:#59626C;font-size:13px">{{ delivery.created_at | format_date_time }}</span>
</p>
{% endfor %}
{% if backlog.unlisted_count %}
<p style="margin:0;padding:12px 0;border-top:1px solid #DDE2E6">And {{ backlog.unlisted_count | format_count }} more in the app.</p>
{% endif %}
{{ render_button(button_label, url) }}
{% endblock %}
{% block footer %}
You get this email because push notifications for {{ brand_name }} can’t reach your phone. We send at most one every {{ interval_minutes }} minutes. To stop them, turn off notifications in the app’s Settings.
{% endblock %}
