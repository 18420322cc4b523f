{% extends "documents/page.html" %}
{% import "documents/rows.html" as table_rows %}
{% block content %}
<article>
{% for item in blocks -%}
{% match item -%}
{% when Block::Heading(text) %}<h2>{{ text }}</h2>
{% when Block::Paragraph(text) %}<p>{{ text }}</p>
{% when Block::Fields(rows) %}<table class="fields">{{ table_rows::render_rows(rows) }}</table>
{% when Block::Amounts(rows) %}<table class="amounts">{{ table_rows::render_rows(rows) }}</table>
{% endmatch -%}
{% endfor -%}
</article>
<section class="signature">
  <h2>{{ heading.language.select_text("買主の電子署名", "The buyer’s electronic signature") }}</h2>
  <img alt="{{ heading.language.select_text("署名", "Signature") }}" src="data:image/png;base64,{{ signature_base64 }}">
  <table class="fields">
    <tr><th scope="row">{{ heading.language.select_text("署名者", "Signed by") }}</th><td lang="ja">{{ contract.signed_name }}</td></tr>
    <tr><th scope="row">{{ heading.language.select_text("署名日時", "Signed on") }}</th><td>{{ signed_time }}</td></tr>
    <tr><th scope="row">{{ heading.language.select_text("本文のSHA-256", "SHA-256 of the text") }}</th><td><code>{{ contract.hash }}</code></td></tr>
  </table>
</section>
{% endblock %}
