<!doctype html>
<html lang="{{ heading.language.select_text("ja", "en") }}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>{{ heading.format_file_name() }}</title>
<style>
{% include "documents/page.css" %}
</style>
</head>
<body>
<header>
  <h1>{{ heading.title }}</h1>
  <dl class="reference">
    <dt>{{ heading.language.select_text("書類番号", "Number") }}</dt><dd>{{ heading.number }}</dd>
    <dt>{{ heading.language.select_text("発行日", "Issued") }}</dt><dd>{{ heading.issued_date }}</dd>
  </dl>
</header>
{% if let Some(warning) = heading.warning %}<p class="warning">{{ warning }}</p>{% endif %}
{% block content %}{% endblock %}
</body>
</html>
