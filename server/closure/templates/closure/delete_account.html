{% extends "common/page.html" %}

{% block content %}
  <form method="post">
    {% if successor_options %}
      <p class="note">{{ ownership_note }}</p>
      <div class="field">
        <label for="successor">{{ successor_label }}</label>
        <select id="successor" name="successor" required>
          <option value="">{{ successor_placeholder }}</option>
          {% for value, label in successor_options.items %}
            <option value="{{ value }}"{% if value == successor %} selected{% endif %}>{{ label }}</option>
          {% endfor %}
        </select>
      </div>
    {% endif %}
    {% include "common/field.html" with name="email" type="email" autocomplete="username" label=email_label value=email %}
    {% include "common/field.html" with name="password" type="password" autocomplete="current-password" label=password_label hint=password_hint %}
    <button class="button button-danger">{{ submit_label }}</button>
  </form>
{% endblock %}
