{% extends "base.html" %}
{% from "icons.html" import icon %}
{% block before_title %}<span class="tile large warning">{{ icon("clock") }}</span>{% endblock %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<p class="lead">{{ error }}</p>
{% endblock %}
