{% extends "message.html" %}
{% set icon_name, tone = ("check", "success") if had_account else ("search", "neutral") %}

{% block title %}{{ "Account deleted" if had_account else "No account to delete" }}{% endblock %}

{% block body %}
  {% if had_account %}
    <p>You're signed out everywhere and your email address is erased. The rest of your data usually goes within minutes, and always within 30 days.</p>
  {% else %}
    <p><strong>{{ email }}</strong> has no Ginnel account. Did you sign in with another address?</p>
    <a class="button secondary" href="/delete-account">Try another address</a>
  {% endif %}
{% endblock %}
