<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title required %}{% endblock %} · Ginnel</title>
    <link rel="icon" href="/static/icon.png">
    <link rel="stylesheet" href="/static/theme.css">
    <link rel="stylesheet" href="/static/layout.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand"><img src="/static/icon.png" alt="" width="32" height="32">Ginnel</header>
    <main>
      {% block content required %}{% endblock %}
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete your account</a>
    </footer>
  </body>
</html>
