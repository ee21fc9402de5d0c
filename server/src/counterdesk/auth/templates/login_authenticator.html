{% extends "base.html" %}
{% from "components.html" import account_card, code_field, hidden_username, step_indicator %}
{% block before_title %}{{ step_indicator(2, 2) }}{% endblock %}
{% block title %}Enter your code{% endblock %}
{% block content %}
<p class="lead">Open your authenticator app and find Counterdesk.</p>
{{ account_card(email, login_url) }}
<form method="post">
  {{ hidden_username(email) }}
  {{ code_field(error, autofocus=true) }}
  <button type="submit" class="button">Verify</button>
</form>
<a class="link" href="/auth/verify?login={{ token }}&amp;method=recovery">Use a recovery code</a>
{% endblock %}
