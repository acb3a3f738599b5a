<!doctype html>
<html lang="{{ language }}" dir="{{ language.text_direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#1e293b" />
    <title>{% block title %}{% endblock %} · Pafta</title>
    <meta property="og:site_name" content="Pafta" />
    <meta property="og:title" content="{{ self.title() }}" />
    {% block head %}{% endblock %}
    {% set logo %}{% include "logo.svg" %}{% endset %}
    <link rel="icon" href="data:image/svg+xml,{{ logo | urlencode }}" />
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body class="{% block surface %}document{% endblock %}">
    <header>
      <div class="column brand">{{ logo }} Pafta</div>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="column">
      <p class="notice">{{ translate("disclaimer") }}</p>
      <nav>
        <a href="/terms?lang={{ language }}">{{ translate("terms") }}</a>
        <a href="/privacy?lang={{ language }}">{{ translate("privacy") }}</a>
        <a href="/delete-account?lang={{ language }}">{{ translate("deletion_heading") }}</a>
      </nav>
      {% block languages %}
      <nav class="languages" aria-label="{{ translate('language') }}">
        {% for code, name in language_names.items() %}
        <a href="?lang={{ code }}" lang="{{ code }}" aria-current="{{ (code == language) | lower }}">{{ name }}</a>
        {% endfor %}
      </nav>
      {% endblock %}
    </footer>
  </body>
</html>
