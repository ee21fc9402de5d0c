{% extends "base.html" %}
{% from "components.html" import account_card, hidden_username, password_field, step_indicator %}
{% block before_title %}{{ step_indicator(1, 3) }}{% endblock %}
{% block title %}Choose a password{% endblock %}
{% block content %}
<p class="lead">Use {{ min_length }} characters or more. A few unrelated words work well.</p>
{{ account_card(email) }}
<form method="post">
  {{ hidden_username(email) }}
  {{ password_field("New password", "new-password", error, min_length, autofocus=true) }}
  <button type="submit" class="button">Continue</button>
</form>
{% endblock %}
{% block footer %}This link is yours alone. Don't forward it.{% endblock %}
