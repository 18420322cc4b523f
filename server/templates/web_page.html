<!doctype html>
<html lang="{{ language.select_text("ja", "en") }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  {%- block head %}
  <title>Ruri</title>
  {%- endblock %}
  <style>
    :root { color-scheme: light dark; --background: #F8FAFC; --surface: #FFFFFF; --highlight: #FFFFFF; --studio: #E2E8F0; --border: #E2E8F0; --text: #0F172A; --secondary: #475569; --primary: #4F46E5; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #0F172A; --surface: #1E293B; --highlight: #475569; --studio: #1E293B; --border: #334155; --text: #F1F5F9; --secondary: #CBD5E1; --primary: #A5B4FC; }
    }
    body { max-width: 480px; margin: 0 auto; padding: 24px 20px 48px; background: var(--background); color: var(--text); font: 16px/1.6 -apple-system, 'Hiragino Sans', Roboto, 'Noto Sans JP', 'Noto Sans CJK JP', sans-serif; line-break: strict; overflow-wrap: anywhere; }
    header { margin-bottom: 20px; color: var(--primary); font-size: 20px; font-weight: 800; letter-spacing: 0.3em; }
    h1 { margin: 0; font-size: 28px; line-height: 1.3; }
    p { margin: 4px 0; color: var(--secondary); }
    a { color: var(--primary); font-weight: 700; text-decoration: none; }
    .message { margin-top: 48px; padding: 32px 20px; border-radius: 24px; background: var(--surface); text-align: center; word-break: auto-phrase; }
    .message h1 { margin-bottom: 12px; font-size: 20px; }
    .note { font-size: 13px; }
    .button { display: block; margin: 24px 0; padding: 15px; border-radius: 16px; background: #4F46E5; color: #FFFFFF; }
    footer { text-align: center; }
    nav { display: flex; gap: 12px; margin-top: 8px; }
    nav a { flex: 1; padding: 10px; border: 1px solid var(--border); border-radius: 16px; }
    {%- block style %}{% endblock %}
  </style>
</head>
<body>
  <header>RURI</header>
  {% block content %}{% endblock %}
  <footer>
    <a class="button" href="{{ app_url }}">{{ language.select_text("Ruriアプリで開く", "Open in the Ruri app") }}</a>
    <p class="note">{{ language.select_text("アプリをお持ちでない方はこちら", "Don’t have the app yet?") }}</p>
    <nav>
      {% if let Some(url) = config.app_store_url %}<a href="{{ url }}">App Store</a>{% endif %}
      <a href="https://play.google.com/store/apps/details?id={{ config.app_id }}">Google Play</a>
    </nav>
  </footer>
</body>
</html>
