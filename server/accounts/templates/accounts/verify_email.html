{% extends "common/page.html" %}

{% block content %}
  <form method="post">
    <input type="hidden" name="code" value="{{ code }}">
    <p class="address" dir="ltr">{{ email }}</p>
    <button class="button">{{ submit_label }}</button>
  </form>
{% endblock %}
