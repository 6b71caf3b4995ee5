{% macro render_button(label, url) %}
<p style="margin:24px 0">
  <a href="{{ url }}" style="display:inline-block;padding:13px 24px;border-radius:12px;background:#14C4A6;color:#0A1F14;font-weight:600;text-decoration:none">{{ label }}</a>
</p>
{% endmacro %}
