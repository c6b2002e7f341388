{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block title %}{{ crawl.name }}{% endblock %}

{% block head %}
  {% set description -%}
    {{ crawl.stops | length }} stops on {{ crawl.date | format_date }}, starting at {{ crawl.stops[0].pub.name }}
    {{- " at " ~ crawl.start_time if crawl.start_time else "" }}.
  {%- endset %}
  <meta name="robots" content="noindex, nofollow">
  <meta name="description" content="{{ description }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Ginnel">
  <meta property="og:title" content="{{ crawl.name }}">
  <meta property="og:description" content="{{ description }}">
  <meta property="og:url" content="{{ crawl.share_url }}">
  <meta property="og:image" content="{{ public_url }}/static/icon.png">
  <meta name="twitter:card" content="summary">
  <link rel="stylesheet" href="/static/join.css">
{% endblock %}

{% block content %}
  <p class="eyebrow">You're invited</p>
  <h1>{{ crawl.name }}</h1>
  <ul class="chips">
    <li>{{ render_icon("calendar") }} {{ crawl.date | format_date }}</li>
    {% if crawl.start_time %}<li>{{ render_icon("clock") }} {{ crawl.start_time }}</li>{% endif %}
    <li>{{ render_icon("group") }} {{ crawl.member_count }} going</li>
  </ul>

  {% include "route.html" %}

  <h2>{{ crawl.stops | length }} stops</h2>
  <p class="caption">
    {{ legs | sum("distance_m") | format_distance }} · {{ legs | sum("duration_s") | format_duration }} walking
    {% if arrival_times %}· {{ (crawl.minutes_per_stop * 60) | format_duration }} a stop{% endif %}
  </p>
  <ol class="stops">
    {% for stop in crawl.stops %}
      <li class="stop">
        <span class="stop-number" aria-hidden="true">{{ loop.index }}</span>
        <div class="stop-details">
          <h3>{{ stop.pub.name }}</h3>
          <p class="caption facts">
            {% if arrival_times %}<time>{{ arrival_times[loop.index0] }}</time>{% endif %}
            {% if stop.pub.is_closed %}<span class="warning">Closed down</span>{% endif %}
            {% if stop.pub.address %}
              <span class="address">
                {% for part in stop.pub.address.split(", ") %}<span>{{ part }}{{ "" if loop.last else "," }}</span> {% endfor %}
              </span>
            {% endif %}
          </p>
        </div>
        <a class="directions" aria-label="Directions to {{ stop.pub.name }}" title="Directions"
           href="https://www.google.com/maps/dir/?api=1&amp;destination={{ '%.6f,%.6f' | format(stop.pub.lat, stop.pub.lon) }}&amp;travelmode=walking">
          {{ render_icon("directions") }}
        </a>
        {% if not loop.last %}
          {% set leg = legs[loop.index0] %}
          <p class="caption leg">
            {{ render_icon("walk") }} {{ leg.distance_m | format_distance }} · {{ leg.duration_s | format_duration }}
            {% if leg.is_estimate %}· straight line{% endif %}
          </p>
        {% endif %}
      </li>
    {% endfor %}
  </ol>

  <section class="card invitation">
    <h2>Follow along in Ginnel</h2>
    <p class="caption">In the app, go to Crawls and tap Join with code.</p>
    <p class="share-code">{% for character in crawl.share_code %}<span>{{ character }}</span>{% endfor %}</p>
    <p class="caption">Works until {{ crawl.code_valid_until | format_date }}</p>
  </section>

  <div class="action-bar">
    <a class="button" href="ginnel://join/{{ crawl.share_code }}">Open in Ginnel</a>
  </div>
{% endblock %}
