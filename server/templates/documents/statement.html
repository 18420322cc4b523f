{% extends "documents/page.html" %}
{% import "documents/rows.html" as table_rows %}
{% block content %}
<div class="parties">
  <div class="addressee">
    {#- lang selects the Japanese forms of kanji in an English document too. #}
    <p class="recipient"><bdi lang="ja">{{ recipient_name }}</bdi>{{ self.select_text("　様", "") }}</p>
    <p>{{ introduction }}</p>
    <p class="amount"><span>{{ amount.label }}</span> <strong>{{ amount.value }}{{ self.select_text("-", "") }}</strong></p>
  </div>
  <address>
    <strong>{{ self.select_text(seller.name.ja.as_str(), seller.name.en.as_str()) }}</strong>
    <p>{{ self.select_text(seller.address.ja.as_str(), seller.address.en.as_str()) }}</p>
    <p>{{ self.select_text("電話", "Phone") }} {{ seller.phone }}</p>
    <p>{{ self.select_text("登録番号", "Registration number") }} {{ seller.invoice_registration_number }}</p>
  </address>
</div>
<table class="fields">{{ table_rows::render_rows(fields.as_slice()) }}</table>
{% for table in tables %}
<table class="amounts">
  <thead><tr><th scope="col">{{ table.title }}</th><th scope="col">{{ self.select_text("金額", "Amount") }}</th></tr></thead>
  <tbody>{{ table_rows::render_rows(table.rows.as_slice()) }}</tbody>
  <tbody class="subtotals">{{ table_rows::render_rows(table.subtotals.as_slice()) }}</tbody>
</table>
{% endfor %}
{% if !totals.is_empty() %}<table class="amounts totals">{{ table_rows::render_rows(totals.as_slice()) }}</table>{% endif %}
{% if !notes.is_empty() %}
<footer>
  <h2>{{ self.select_text("備考", "Notes") }}</h2>
  {% for note in notes %}<p>{{ note }}</p>{% endfor %}
</footer>
{% endif %}
{% endblock %}
