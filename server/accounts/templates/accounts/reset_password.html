{% extends "common/page.html" %}

{% block content %}
  <form method="post">
    <input type="hidden" name="code" value="{{ code }}">
    {# Tells a password manager which account the new password belongs to. #}
    <input hidden autocomplete="username" value="{{ email }}">
    <p class="address" dir="ltr">{{ email }}</p>
    {% include "common/field.html" with name="password" type="password" autocomplete="new-password" label=password_label hint=password_hint field_error=password_error %}
    <button class="button">{{ submit_label }}</button>
  </form>
{% endblock %}
