{% extends "base.html" %}
{% from "components.html" import password_field, step_indicator %}
{% block before_title %}{{ step_indicator(1, 2) }}{% endblock %}
{% block title %}Sign in{% endblock %}
{% block content %}
<p class="lead">Your password, then a 6-digit code.</p>
<form method="post">
  <div class="field">
    <label for="email">Work email</label>
    <input id="email" name="email" type="text" inputmode="email" autocomplete="username"
      autocapitalize="none" autocorrect="off" spellcheck="false" enterkeyhint="next"
      value="{{ email }}" required{{ " autofocus" if not email }}>
  </div>
  {{ password_field("Password", "current-password", error, autofocus=email) }}
  <button type="submit" class="button">Continue</button>
</form>
{% endblock %}
{% block footer %}Forgot your password? Ask your administrator for a new setup link.{% endblock %}
