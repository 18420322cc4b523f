<!doctype html>
<html lang="{{ mail.language.select_text("ja", "en") }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ mail.subject }}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F8FAFC;color:#0F172A;font:16px/1.7 -apple-system,'Hiragino Sans','Noto Sans JP',Roboto,sans-serif;line-break:strict;overflow-wrap:anywhere">
  <div style="max-width:560px;margin:0 auto">
    <p style="margin:0 0 20px;color:#4F46E5;font-size:22px;font-weight:800;letter-spacing:6px">RURI</p>
    <div style="padding:24px;background:#FFFFFF;border:1px solid #E2E8F0;border-radius:20px">
      <h1 style="margin:0 0 16px;font-size:20px;line-height:1.4;word-break:auto-phrase">{{ mail.subject }}</h1>
      {% for paragraph in mail.paragraphs %}
      <p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
      {% endfor %}
      {% if let Some(code) = mail.verification_code %}
      <p style="margin:0;padding:16px;background:#F1F5F9;border-radius:16px;color:#475569;font-size:14px;text-align:center">{{ mail.language.select_text("確認コード", "Verification code") }}<br><strong style="color:#0F172A;font-size:32px;letter-spacing:8px">{{ code }}</strong></p>
      {% endif %}
      {#- A label is above its value: beside it, a long value squeezes a Japanese label to one character a line. #}
      {% for (label, value) in mail.details %}
      <div style="padding:10px 0;border-top:1px solid #E2E8F0;line-height:1.5">
        <div style="color:#475569;font-size:13px">{{ label }}</div>
        <div style="font-weight:600;white-space:pre-line">{{ value }}</div>
      </div>
      {% endfor %}
      {% if let Some((label, url)) = mail.action %}
      <a href="{{ url }}" style="display:block;margin-top:20px;padding:14px;background:#4F46E5;border-radius:16px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a>
      {% endif %}
    </div>
    <p style="margin:20px 0 0;color:#475569;font-size:13px">{% include "mail_footer.txt" %}</p>
  </div>
</body>
</html>
