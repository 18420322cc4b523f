{% extends "web_page.html" %}
{% block style %}
    .code { margin-top: 16px; color: var(--text); font-size: 28px; font-weight: 800; letter-spacing: 4px; user-select: all; }
{% endblock %}
{% block content %}
  <main class="message">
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
  </main>
{% endblock %}
