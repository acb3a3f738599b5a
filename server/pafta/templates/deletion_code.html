{% extends "base.html" %}
{% from "macros.html" import mark_invalid, show_error with context %}
{% block title %}{{ translate("deletion_heading") }}{% endblock %}
{% block content %}
<div class="column stack">
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ translate("code_sent") }} <strong><bdi>{{ email }}</bdi></strong></p>
  <form class="card stack" method="post" action="/delete-account/confirm?lang={{ language }}">
    <input type="hidden" name="email" value="{{ email }}" />
    <input type="hidden" name="code_verifier" value="{{ code_verifier }}" />
    <label>
      {{ translate("code_label") }}
      <input class="code" name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required {{ mark_invalid() }} />
    </label>
    {{ show_error() }}
    <button class="button danger">{{ translate("confirm_deletion") }}</button>
    <button class="button outlined" formaction="/delete-account?lang={{ language }}" formnovalidate>{{ translate("start_again") }}</button>
  </form>
</div>
{% endblock %}
{% block languages %}{% endblock %}
