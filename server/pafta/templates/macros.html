{% macro draw_icon(name) %}
{% set paths = {
  "map": "M9 4 3 6v14l6-2 6 2 6-2V4l-6 2-6-2v14m6-12v14",
  "cube": "m12 3 8 4.5v9L12 21l-8-4.5v-9L12 3m-8 4.5 8 4.5 8-4.5M12 12v9",
  "file": "M14 3H6v18h12V7l-4-4v4h4M9 13h6m-6 4h6",
  "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13m-8 4v5m4-5v5",
  "receipt": "M6 3h12v18l-3-2-3 2-3-2-3 2V3m3 5h6m-6 4h6",
  "renew": "M20 12a8 8 0 1 1-2.4-5.7L20 8.5M20 4v4.5h-4.5",
  "check": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18m-4 9.5 2.8 2.8L16 9.5",
} %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}" /></svg>
{% endmacro %}

{% macro list_points(message_keys_by_icon) %}
<ul class="points">
  {% for icon_name, message_key in message_keys_by_icon.items() %}
  <li>{{ draw_icon(icon_name) }}{{ translate(message_key) }}</li>
  {% endfor %}
</ul>
{% endmacro %}

{# The attributes that tie a form's one field to its error. #}
{% macro mark_invalid() %}
{% if error_key is defined %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}
{% endmacro %}

{% macro show_error() %}
{% if error_key is defined %}
<p id="error" class="error" role="alert">{{ translate(error_key) }}</p>
{% endif %}
{% endmacro %}
