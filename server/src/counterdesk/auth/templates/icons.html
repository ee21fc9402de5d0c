{# Icons from Lucide (ISC license), the set that the app uses. #}
{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "bell" %}
  <path d="M3 20a1 1 0 0 1-1-1v-1a2 2 0 0 1 2-2h16a2 2 0 0 1 2 2v1a1 1 0 0 1-1 1ZM20 16a8 8 0 1 0-16 0M12 4v4M10 4h4"/>
  {% elif name == "shield" %}
  <path d="M20 13c0 5-3.5 7.5-7.66 8.95a1 1 0 0 1-.67-.01C7.5 20.5 4 18 4 13V6a1 1 0 0 1 1-1c2 0 4.5-1.2 6.24-2.72a1.17 1.17 0 0 1 1.52 0C14.51 3.81 17 5 19 5a1 1 0 0 1 1 1zM9 12l2 2 4-4"/>
  {% elif name == "alert" %}
  <circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>
  {% elif name == "clock" %}
  <circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>
  {% elif name == "user" %}
  <circle cx="12" cy="8" r="5"/><path d="M20 21a8 8 0 0 0-16 0"/>
  {% elif name == "phone" %}
  <rect width="14" height="20" x="5" y="2" rx="2"/><path d="M12 18h.01"/>
  {% endif %}
</svg>
{%- endmacro %}
