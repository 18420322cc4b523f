<!doctype html>
<html lang="{{ language.select_text("ja", "en") }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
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
  <style>
    :root { color-scheme: light dark; --background: #F8FAFC; --surface: #FFFFFF; --studio: #E2E8F0; --text: #0F172A; --secondary: #475569; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #0F172A; --surface: #475569; --studio: #1E293B; --text: #F1F5F9; --secondary: #CBD5E1; }
    }
    body { max-width: 560px; margin: 0 auto; padding: 24px 20px 48px; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
    header { margin-bottom: 20px; font-size: 18px; font-weight: 800; letter-spacing: 0.3em; }
    img { width: 100%; aspect-ratio: 16 / 10; object-fit: contain; border-radius: 24px; background: radial-gradient(var(--surface), var(--studio)); }
    h1 { margin: 16px 0 0; font-size: 32px; line-height: 1.25; }
    p, dt { margin: 4px 0; color: var(--secondary); }
    strong { color: var(--text); font-size: 24px; font-variant-numeric: tabular-nums; white-space: nowrap; }
    dl { margin: 20px 0 12px; }
    dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 8px 0; border-bottom: 1px solid var(--studio); }
    dt { flex: none; }
    dd { margin: 0; text-align: right; }
    .swatch { display: inline-block; width: 16px; height: 16px; margin-right: 8px; border: 1px solid var(--secondary); border-radius: 50%; vertical-align: -3px; }
    .note { font-size: 13px; }
    .button { display: block; margin-top: 24px; padding: 16px; border-radius: 16px; background: #4F46E5; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none; }
  </style>
</head>
<body>
  <header>RURI</header>
  <main>
    {%- if let Some(build) = build %}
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
    <a class="button" href="ruri://build?{{ build.app_query }}">{{ language.select_text("Ruriアプリで開く", "Open in the Ruri app") }}</a>
    {%- else %}
    <h1>{{ language.select_text("この仕様は表示できません", "This build is not available") }}</h1>
    <p>{{ language.select_text("リンクが途中で切れているか、販売を終了した仕様です。Ruriアプリで現在のラインアップをご覧ください。", "The link is incomplete, or part of the build is no longer offered. See the current range in the Ruri app.") }}</p>
    <a class="button" href="ruri://">{{ language.select_text("Ruriアプリを開く", "Open the Ruri app") }}</a>
    {%- endif %}
  </main>
</body>
</html>
