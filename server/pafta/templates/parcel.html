{% extends "landing.html" %}
{% from "macros.html" import list_points with context %}
{% set number_text = translate("parcel_title" if number.block else "parcel_title_without_block", block=number.block, parcel=number.parcel) %}
{% block title %}{{ [neighbourhood_name, number_text] | select | join(" · ") }}{% endblock %}
{% block app_path %}p/{{ old_parcel_id }}{% endblock %}
{% block sheet %}
<h1>{{ neighbourhood_name or number_text }}</h1>
<dl class="tiles">
  <div><dt class="label">{{ translate("block") }}</dt><dd>{{ number.block or translate("no_block") }}</dd></div>
  <div><dt class="label">{{ translate("parcel") }}</dt><dd>{{ number.parcel }}</dd></div>
</dl>
<div>
  <h2>{{ translate("parcel_heading") }}</h2>
  <p class="secondary">{{ translate("parcel_intro") }}</p>
</div>
{{ list_points({"map": "feature_zoning", "cube": "feature_scene", "file": "feature_report"}) }}
{% endblock %}
