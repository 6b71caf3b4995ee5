<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Parakh</title>
</head>
<body style="margin:0;padding:24px 12px;word-break:break-word;background:#F2F4F5;color:#161A1F;font:15px/22px 'IBM Plex Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
    <tr>
      <td style="padding:0 4px 16px;font-size:22px;font-weight:700">
        <span style="display:inline-block;width:28px;margin-right:8px;border-radius:8px;background:#14C4A6;color:#0A1F14;font-size:16px;line-height:28px;text-align:center;vertical-align:2px">&#10003;</span>Parakh
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px;background:#FFFFFF;border:1px solid #DDE2E6;border-radius:16px">
        <h1 style="margin:0 0 12px;font-size:20px;line-height:26px">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 4px;color:#59626C;font-size:13px;line-height:18px">{% block footer %}{% endblock %}</td>
    </tr>
  </table>
</body>
</html>
