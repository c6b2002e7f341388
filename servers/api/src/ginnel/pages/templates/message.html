{#- A centred icon, title and body. Extending templates set `icon_name` and `tone`. -#}
{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="/static/message.css">
{% endblock %}

{% block content %}
  <div class="message">
    <div class="message-icon {{ tone }}">{{ render_icon(icon_name) }}</div>
    <h1>{{ self.title() }}</h1>
    {% block body required %}{% endblock %}
  </div>
{% endblock %}
