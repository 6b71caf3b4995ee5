{% extends "core/templates/email.html" %}
{% from "core/templates/email_button.html" import render_button %}
{% block heading %}Sign in to Parakh{% endblock %}
{% block content %}
<p style="margin:0">Open this on your phone. The link works once, for {{ lifetime_minutes }} minutes.</p>
{{ render_button("Sign in", url) }}
<p style="margin:0;color:#59626C;font-size:13px;line-height:18px">
  Or paste this link into the app’s sign-in screen:<br>
  <span style="word-break:break-all">{{ url }}</span>
</p>
{% endblock %}
{% block footer %}If you didn’t ask for this link, you can ignore this email.{% endblock %}
