{% extends "base.html" %}
{% block title %}{{ translate(document_name) }}{% endblock %}
{% block content %}
{% set contact_link %}<a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a>{% endset %}
<div class="column stack">
  <h1>{{ self.title() }}</h1>
  <article class="stack" lang="{{ document_language }}" dir="ltr">
    {% include "legal/" ~ document_name ~ "." ~ document_language ~ ".html" %}
  </article>
</div>
{% endblock %}
