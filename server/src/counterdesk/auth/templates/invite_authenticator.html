{% extends "base.html" %}
{% from "components.html" import code_field, hidden_username, step_indicator %}
{% block before_title %}{{ step_indicator(2, 3) }}{% endblock %}
{% block title %}Add your authenticator{% endblock %}
{% block content %}
<p class="lead">Scan this with any authenticator app, then enter the code that it shows.</p>
<div class="card enrollment">
  <img src="{{ qr_code_url }}" width="184" height="184" alt="QR code for your authenticator app">
  <a class="button secondary" href="{{ otpauth_url }}">Add on this phone</a>
  <details>
    <summary class="link">Type a key instead</summary>
    <p class="monospace" id="setup-key">{{ setup_key }}</p>
    <button type="button" class="link" data-copies="setup-key" hidden>Copy key</button>
  </details>
</div>
<form method="post">
  {{ hidden_username(email) }}
  {{ code_field(error, autofocus=error) }}
  <button type="submit" class="button">Verify</button>
</form>
{% endblock %}
{% block footer %}Your phone's password manager can also hold the codes.{% endblock %}
