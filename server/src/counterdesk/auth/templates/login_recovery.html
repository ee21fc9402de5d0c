{% extends "base.html" %}
{% from "components.html" import account_card, error_attributes, field_error, step_indicator %}
{% block before_title %}{{ step_indicator(2, 2) }}{% endblock %}
{% block title %}Use a recovery code{% endblock %}
{% block content %}
<p class="lead">Enter one of the codes that you saved during setup. Each works once.</p>
{{ account_card(email, login_url) }}
<form method="post">
  <div class="field">
    <label for="one_time_code">Recovery code</label>
    <input id="one_time_code" name="one_time_code" class="monospace" type="text" autocomplete="off"
      autocapitalize="none" autocorrect="off" spellcheck="false" enterkeyhint="go"
      placeholder="xxxx-xxxx-xxxx-xxxx" required autofocus{{ error_attributes(error) }}>
    {{ field_error(error) }}
  </div>
  <button type="submit" class="button">Verify</button>
</form>
<a class="link" href="/auth/verify?login={{ token }}">Use your authenticator app</a>
{% endblock %}
{% block footer %}No codes left? Ask your administrator for a new setup link.{% endblock %}
