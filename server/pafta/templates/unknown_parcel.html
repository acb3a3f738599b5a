{% extends "landing.html" %}
{% block title %}{{ translate("unknown_link_heading") }}{% endblock %}
{% block sheet %}
<h1>{{ self.title() }}</h1>
<p class="secondary">{{ translate("unknown_link_intro") }}</p>
{% endblock %}
