{% extends "core/templates/email.html" %}
{% from "core/templates/email_button.html" import render_button %}
{% block heading %}Join {{ invitation.brand_name }} on Parakh{% endblock %}
{% block content %}
<p style="margin:0">
  {{ invitation.inviter_email }} invited you as an {{ invitation.role }}. Open the app, ask for a
  sign-in link for <strong>{{ invitation.email }}</strong>, and accept the invitation.
</p>
{{ render_button("Open Parakh", url) }}
<p style="margin:0;color:#59626C;font-size:13px">The invitation expires on {{ invitation.expires_at | format_date_time }} IST.</p>
{% endblock %}
{% block footer %}If you don’t know the sender, you can ignore this email.{% endblock %}
