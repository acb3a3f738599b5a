{% extends "base.html" %}
{% block surface %}landing{% endblock %}
{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:description" content="{{ translate('parcel_intro') }}" />
{% endblock %}
{% block content %}
<figure class="drawing">
  {% include "plan_drawing.svg" %}
  <figcaption>{{ translate("illustration") }}</figcaption>
</figure>
<div class="column sheet stack">
  {% block sheet %}{% endblock %}
  <a class="button" href="pafta://{% block app_path %}{% endblock %}">{{ translate("open_app") }}</a>
  {% if settings.app_store_url or settings.play_store_url %}
  <p class="caption">{{ translate("get_app") }}</p>
  <div class="stores">
    {% for name, url in [("App Store", settings.app_store_url), ("Google Play", settings.play_store_url)] if url %}
    <a class="button outlined" href="{{ url }}">{{ name }}</a>
    {% endfor %}
  </div>
  {% endif %}
</div>
{% endblock %}
