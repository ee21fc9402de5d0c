{% extends "base.html" %}
{% from "icons.html" import icon %}
{% block before_title %}<span class="tile large danger">{{ icon("alert") }}</span>{% endblock %}
{% block title %}Something went wrong{% endblock %}
{% block content %}
<p class="lead">The problem is on our side. If it lasts, tell your administrator.</p>
<a class="button" href="">Try again</a>
{% endblock %}
