{% extends "base.html" %}
{% from "icons.html" import icon %}
{% block before_title %}<span class="tile large">{{ icon("phone") }}</span>{% endblock %}
{% block title %}Start from the app{% endblock %}
{% block content %}
<p class="lead">This page couldn't be opened. Go to the Counterdesk app and tap Sign in.</p>
<details class="reason">
  <summary class="link">Details for your administrator</summary>
  <p class="card monospace muted">{{ reason }}</p>
</details>
{% endblock %}
