{% extends "base.html" %}
{% from "macros.html" import list_points, mark_invalid, show_error with context %}
{% block title %}{{ translate("deletion_heading") }}{% endblock %}
{% block content %}
<div class="column stack">
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ translate("deletion_intro") }}</p>
  <div class="card">
    {{ list_points({"trash": "deletion_removed", "receipt": "deletion_kept", "renew": "deletion_subscription"}) }}
  </div>
  <form class="card stack" method="post" action="/delete-account?lang={{ language }}">
    <label>
      {{ translate("email_label") }}
      <input name="email" type="email" dir="ltr" autocomplete="email" required value="{{ email }}" {{ mark_invalid() }} />
    </label>
    {{ show_error() }}
    <button class="button">{{ translate("send_code") }}</button>
  </form>
</div>
{% endblock %}
