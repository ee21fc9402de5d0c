{% from "icons.html" import icon %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>{% block title %}{% endblock %} · Counterdesk</title>
    <style nonce="{{ nonce }}">
      {% include "theme.css" %}
      {% include "page.css" %}
      {% include "forms.css" %}
    </style>
  </head>
  <body>
    <header class="brand"><span class="mark">{{ icon("bell") }}</span>Counterdesk</header>
    <main>
      {% block before_title %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>{% block footer %}For company staff only.{% endblock %}</footer>
    <script nonce="{{ nonce }}">
      {% include "page.js" %}
    </script>
  </body>
</html>
