{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}" dir="{% if language == 'ar' %}rtl{% else %}ltr{% endif %}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }} · {{ product_name }}</title>
    <link rel="icon" href="/assets/logo.png">
    <link rel="stylesheet" href="/assets/page.css">
  </head>
  <body>
    <header>
      <span class="brand"><img src="/assets/logo.png" width="40" height="40" alt="">{{ product_name }}</span>
      {% if language == "ar" %}
        <a class="language" lang="en" href="{% querystring lang='en' %}">English</a>
      {% else %}
        <a class="language" lang="ar" href="{% querystring lang='ar' %}">العربية</a>
      {% endif %}
    </header>
    <main>
      <div class="icon icon-{{ icon }}">{% include "common/icon.html" %}</div>
      <h1>{{ title }}</h1>
      <p class="description">{{ description }}</p>
      {% if error %}<p class="note note-error" role="alert">{{ error }}</p>{% endif %}
      {% block content %}{% endblock %}
      {% if deep_link %}<a class="button button-link" href="{{ deep_link }}">{{ deep_link_label }}</a>{% endif %}
    </main>
  </body>
</html>
