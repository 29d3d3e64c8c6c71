{# An e-mail or password input. Takes name, type, label and autocomplete, and optionally value, hint and field_error. #}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ value }}" autocomplete="{{ autocomplete }}" dir="ltr" required
    {% if field_error or hint %}aria-describedby="{{ name }}-message"{% endif %} {% if field_error %}aria-invalid="true" autofocus{% endif %}>
  {% if field_error %}
    <p id="{{ name }}-message" class="field-error" role="alert">{{ field_error }}</p>
  {% elif hint %}
    <p id="{{ name }}-message" class="field-hint">{{ hint }}</p>
  {% endif %}
</div>
