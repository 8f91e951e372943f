{% extends "page.html" %}
{% set error_messages = {
  "invalid_request": "Enter an email address like you@example.com.",
  "mail_failed": "We couldn’t send the email. Check the address and try again.",
  "rate_limited": "Too many codes requested. Try again in an hour.",
} %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>
  This removes your Tripoint account, email address, followed regions and notification tokens at
  once. First we’ll email you a code, to check that the account is yours.
</p>

<form class="card" method="post" action="/delete-account">
  <label for="email">Email address</label>
  <input
    id="email" name="email" value="{{ email }}" required
    inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"
    {% if error_code %}aria-invalid="true" aria-describedby="error"{% endif %}
  >
  {% if error_code %}<p id="error" role="alert">{{ error_messages[error_code] }}</p>{% endif %}
  <button>Send code</button>
</form>

{% include "subscription_notice.html" %}

<h2>If you never signed in</h2>
<p>
  Delete your data in the app’s Settings. Otherwise it is deleted after 180 days without use. The
  <a href="/privacy">privacy policy</a> lists what we store.
</p>
{% endblock %}
