{% extends "message.html" %}
{% set tone = "neutral" %}
{% if status_code == 404 %}
  {% set icon_name, heading = "search", "Code not found" %}
  {% set hint = "Check the link, or ask for a new one. A code stops working a week after its crawl." %}
{% elif status_code == 429 %}
  {% set icon_name, heading = "clock", "Too many tries" %}
  {% set hint = "Wait a little while, then try again." %}
{% else %}
  {% set icon_name, heading = "warning", "Something went wrong" %}
  {% set hint = "It's us, not you. Reload this page in a moment." %}
{% endif %}

{% block title %}{{ heading }}{% endblock %}
{% block body %}<p>{{ hint }}</p>{% endblock %}
