{% from "icons.html" import icon %}

{% macro error_attributes(error) -%}
{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}
{%- endmacro %}

{% macro field_error(error) %}
{% if error %}
<p class="field-error" id="error" role="alert">{{ icon("alert") }}<span>{{ error }}</span></p>
{% endif %}
{% endmacro %}

{% macro password_field(label, autocomplete, error, min_length=1, autofocus=false) %}
<div class="field">
  <label for="password">{{ label }}</label>
  <div class="password">
    <input id="password" name="password" type="password" autocomplete="{{ autocomplete }}"
      minlength="{{ min_length }}" autocapitalize="none" autocorrect="off" spellcheck="false"
      enterkeyhint="go" required{{ " autofocus" if autofocus }}{{ error_attributes(error) }}>
    <button type="button" class="link" data-reveals="password" hidden>Show</button>
  </div>
  {{ field_error(error) }}
</div>
{% endmacro %}

{# Tells a password manager which login the form belongs to. #}
{% macro hidden_username(email) %}
<input type="email" autocomplete="username" value="{{ email }}" hidden readonly>
{% endmacro %}

{% macro code_field(error, autofocus) %}
<div class="field">
  <label for="one_time_code">6-digit code</label>
  <input id="one_time_code" name="one_time_code" class="code" type="text" inputmode="numeric"
    autocomplete="one-time-code" enterkeyhint="go"
    required{{ " autofocus" if autofocus }}{{ error_attributes(error) }}>
  {{ field_error(error) }}
</div>
{% endmacro %}

{% macro account_card(email, change_url=none) %}
<div class="card account">
  <span class="tile">{{ icon("user") }}</span>
  <span class="email">{{ email }}</span>
  {% if change_url %}<a class="link" href="{{ change_url }}">Change</a>{% endif %}
</div>
{% endmacro %}

{% macro step_indicator(step, step_count) %}
<p class="steps">
  {% for index in range(step_count) %}<span{% if index < step %} class="reached"{% endif %}></span>{% endfor %}
  Step {{ step }} of {{ step_count }}
</p>
{% endmacro %}
