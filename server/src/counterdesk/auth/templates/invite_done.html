{% extends "base.html" %}
{% from "components.html" import step_indicator %}
{% from "icons.html" import icon %}
{% block before_title %}{{ step_indicator(3, 3) }}{% endblock %}
{% block title %}Save your recovery codes{% endblock %}
{% block content %}
<p class="lead">
  If you lose your phone, each code signs you in once. <strong>They won't be shown again.</strong>
</p>
<div class="card recovery">
  <ul class="monospace" id="recovery-codes">
    {% for code in recovery_codes %}
    <li>{{ code }}</li>
    {% endfor %}
  </ul>
  <div class="actions">
    <button type="button" class="button secondary" data-copies="recovery-codes" hidden>Copy</button>
    <a class="button secondary" download="counterdesk-recovery-codes.txt"
      href="data:text/plain,{{ recovery_codes | join('\n') | urlencode }}">Download</a>
  </div>
</div>
<div class="card">
  <span class="tile success">{{ icon("shield") }}</span>
  <p>
    <strong>Your account is ready</strong>
    <span class="muted">Open the Counterdesk app and sign in as <span class="email">{{ email }}</span>.</span>
  </p>
</div>
{% endblock %}
