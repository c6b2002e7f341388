{% extends "message.html" %}
{% set icon_name, tone = "envelope", "primary" %}

{% block title %}Check your email{% endblock %}

{% block body %}
  <p>We sent a 6-digit code to <strong>{{ email }}</strong>. Enter it to delete your account. This can't be undone.</p>
  <form method="post" action="/delete-account/confirm">
    <input type="hidden" name="email" value="{{ email }}">
    <label for="code">Code</label>
    <input id="code" name="code" class="code-input" inputmode="numeric" autocomplete="one-time-code" required
           {% if error_code %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error_code %}
      <p id="error" class="field-error" role="alert">
        {% if error_code == "validation_failed" %}
          Enter the 6 digits from the email.
        {% elif error_code == "invalid_code" %}
          That code isn't right. Check the latest email.
        {% else %}
          That code no longer works. Send a new one.
        {% endif %}
      </p>
    {% endif %}
    <button class="button destructive">Delete my account and data</button>
    <button class="button secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
  </form>
{% endblock %}
