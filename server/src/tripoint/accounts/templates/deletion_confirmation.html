{% extends "page.html" %}
{% set error_messages = {
  "invalid_request": "Enter the six digits from the email.",
  "wrong_code": "That code isn’t right. Check the latest email and try again.",
  "code_expired": "That code has expired. Ask for a new one.",
  "too_many_attempts": "Too many wrong tries. Ask for a new code.",
} %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p>
  Enter the code we sent to <strong>{{ email }}</strong> within 10 minutes. Deleting your account
  can’t be undone.
</p>

<form class="card" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">6-digit code</label>
  <input
    id="code" name="code" required autofocus inputmode="numeric" autocomplete="one-time-code"
    {% if error_code %}aria-invalid="true" aria-describedby="error"{% endif %}
  >
  {% if error_code %}<p id="error" role="alert">{{ error_messages[error_code] }}</p>{% endif %}
  <button class="destructive">Delete my account</button>
</form>

<p><a href="/delete-account">Ask for a new code</a></p>
{% endblock %}
