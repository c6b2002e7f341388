<figure class="route">
  <svg viewBox="0 0 {{ drawing.width }} {{ drawing.height }}" role="img"
       aria-label="The walking route through {{ drawing.markers | length }} stops">
    {% for line in drawing.lines %}
      <polyline class="route-line{{ ' estimate' if line.is_estimate else '' }}"
                points="{% for point in line.points %}{{ point.x }},{{ point.y }} {% endfor %}"/>
    {% endfor %}
    {#- Reversed, so that the earlier of two overlapping stops is on top. #}
    {% for marker in drawing.markers | reverse %}
      <g class="route-marker" transform="translate({{ marker.x }} {{ marker.y }})">
        <circle r="13"/><text>{{ loop.revindex }}</text>
      </g>
    {% endfor %}
  </svg>
  <figcaption><a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a></figcaption>
</figure>
