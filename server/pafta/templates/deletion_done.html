{% extends "base.html" %}
{% from "macros.html" import draw_icon %}
{% block title %}{{ translate("deleted_heading") }}{% endblock %}
{% block content %}
<div class="column">
  <div class="card stack success">
    {{ draw_icon("check") }}
    <h1>{{ self.title() }}</h1>
    <p>{{ translate("deleted_intro") }}</p>
    <p class="secondary">{{ translate("deletion_subscription") }}</p>
  </div>
</div>
{% endblock %}
{% block languages %}{% endblock %}
