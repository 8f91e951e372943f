<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.title() }} · Tripoint</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <svg width="24" height="24" viewBox="0 0 24 24" fill="currentColor" aria-hidden="true">
        <path d="M12 4v9.5M12 13.5l-8 5M12 13.5l8 5" stroke="currentColor" stroke-width="2" />
        <circle cx="12" cy="4.4" r="3" />
        <circle cx="4" cy="18.5" r="3" />
        <circle cx="20" cy="18.5" r="3" />
      </svg>
      Tripoint
    </header>
    <main>
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete account</a>
      <a href="mailto:{{ contact_email }}">Contact</a>
    </footer>
  </body>
</html>
