{% extends "web_page.html" %}
{% block head %}
  {%- if let Some(build) = build %}
  <title>Ruri {{ build.car.format_name(*language) }}</title>
  <meta property="og:title" content="Ruri {{ build.car.format_name(*language) }}">
  <meta property="og:description" content="{{ build.car.body_colour.name.get_text(*language) }} · {{ build.price_with_tax }}{{ language.select_text("（税込）", " including tax") }}">
  {%- if let Some(image_url) = build.image_url %}
  <meta property="og:image" content="{{ image_url }}">
  <meta name="twitter:card" content="summary_large_image">
  {%- endif %}
  {%- else %}
  <title>Ruri</title>
  {%- endif %}
{% endblock %}
{% block style %}
    img { display: block; width: 100%; margin-bottom: 20px; aspect-ratio: 16 / 10; object-fit: contain; border-radius: 24px; background: radial-gradient(var(--highlight), var(--studio)); }
    strong { color: var(--text); font-size: 24px; font-variant-numeric: tabular-nums; white-space: nowrap; }
    dl { margin: 12px 0; }
    dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 10px 0; border-bottom: 1px solid var(--border); }
    dt { flex: none; color: var(--secondary); font-size: 14px; }
    dd { margin: 0; text-align: right; }
    .swatch { display: inline-block; width: 16px; height: 16px; margin-right: 8px; border: 1px solid var(--secondary); border-radius: 50%; vertical-align: -3px; }
{% endblock %}
{% block content %}
  {%- if let Some(build) = build %}
  <main>
    {%- if let Some(image_url) = build.image_url %}
    <img src="{{ image_url }}" alt="{{ build.car.format_name(*language) }}">
    {%- endif %}
    <h1>{{ build.car.format_name(*language) }}</h1>
    <p><strong>{{ build.price_with_tax }}</strong> {{ language.select_text("税込", "including tax") }}</p>
    <dl>
      <div>
        <dt>{{ language.select_text("ボディカラー", "Body colour") }}</dt>
        <dd><span class="swatch" style="background: {{ build.car.body_colour.hex }}"></span>{{ build.car.body_colour.name.get_text(*language) }}</dd>
      </div>
      <div>
        <dt>{{ language.select_text("インテリアカラー", "Interior colour") }}</dt>
        <dd><span class="swatch" style="background: {{ build.car.interior_colour.hex }}"></span>{{ build.car.interior_colour.name.get_text(*language) }}</dd>
      </div>
      {%- if !build.accessory_names.is_empty() %}
      <div>
        <dt>{{ language.select_text("アクセサリー", "Accessories") }}</dt>
        <dd>{% for name in build.accessory_names %}{{ name }}<br>{% endfor %}</dd>
      </div>
      {%- endif %}
    </dl>
    <p class="note">{{ language.select_text("輸送費、登録諸費用、消費税以外の税金、保険料は含まれていません。", "Transport, registration fees, other taxes and insurance are not included.") }}</p>
  </main>
  {%- else %}
  <main class="message">
    <h1>{{ language.select_text("この仕様は表示できません", "This build is not available") }}</h1>
    <p>{{ language.select_text("リンクが途中で切れているか、販売を終了した仕様です。Ruriアプリで現在のラインアップをご覧ください。", "The link is incomplete, or part of the build is no longer offered. See the current range in the Ruri app.") }}</p>
  </main>
  {%- endif %}
{% endblock %}
