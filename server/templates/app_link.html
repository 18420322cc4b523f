<!doctype html>
<html lang="{{ language.select_text("ja", "en") }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Ruri</title>
  <style>
    :root { color-scheme: light dark; --background: #F8FAFC; --surface: #FFFFFF; --text: #0F172A; --secondary: #475569; --primary: #4F46E5; }
    @media (prefers-color-scheme: dark) { :root { --background: #0F172A; --surface: #1E293B; --text: #F1F5F9; --secondary: #CBD5E1; --primary: #A5B4FC; } }
    body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 16px/1.6 -apple-system, 'Hiragino Sans', 'Noto Sans JP', Roboto, sans-serif; text-align: center; }
    main { max-width: 360px; margin: 20px; padding: 32px 24px; border-radius: 24px; background: var(--surface); }
    header { color: var(--primary); font-size: 22px; font-weight: 800; letter-spacing: 6px; }
    h1 { font-size: 22px; line-height: 1.4; }
    p { color: var(--secondary); }
    a { display: inline-block; padding: 10px 12px; color: var(--primary); font-weight: 600; }
    .code { color: var(--text); font-size: 28px; font-weight: 800; letter-spacing: 4px; user-select: all; }
    .button { display: block; margin: 24px 0 12px; padding: 15px; border-radius: 16px; background: #4F46E5; color: #FFFFFF; text-decoration: none; }
  </style>
</head>
<body>
  <main>
    <header>RURI</header>
    {% match link %}
    {% when AppLink::SignIn %}
    <h1>{{ language.select_text("アプリでログイン", "Sign in with the app") }}</h1>
    <p>{{ language.select_text("メールに記載された6桁の確認コードを、Ruriアプリに入力してください。", "Enter the six-digit code from the email in the Ruri app.") }}</p>
    {% when AppLink::Referral(referral_code) %}
    <h1>{{ language.select_text("Ruriへのご招待", "You’re invited to Ruri") }}</h1>
    <p>{{ language.select_text("初めてのご注文でこの紹介コードを使うと、納車後にお二人へ特典を進呈します。", "Use this referral code on your first order, and you both receive a reward after delivery.") }}</p>
    {% if let Some(code) = referral_code %}<p class="code">{{ code }}</p>{% endif %}
    {% when AppLink::Record %}
    <h1>{{ language.select_text("アプリでご確認ください", "Continue in the app") }}</h1>
    <p>{{ language.select_text("詳しい内容は、スマートフォンのRuriアプリでご覧いただけます。", "Open the Ruri app on your phone to see the details.") }}</p>
    {% endmatch %}
    <a class="button" href="{{ app_url }}">{{ language.select_text("アプリを開く", "Open the app") }}</a>
    {% if let Some(url) = config.app_store_url %}<a href="{{ url }}">App Store</a>{% endif %}
    <a href="https://play.google.com/store/apps/details?id={{ config.app_id }}">Google Play</a>
  </main>
</body>
</html>
