{% extends "message.html" %}
{% set icon_name, tone = "trash", "danger" %}

{% block title %}Delete your account{% endblock %}

{% block body %}
  <p>This removes your Ginnel account with its saved pubs, synced drinks, shared crawls and reports. We'll email you a code to check it's you.</p>
  <form method="post" action="/delete-account">
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required
           {% if error_code %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error_code %}
      <p id="error" class="field-error" role="alert">
        {% if error_code == "validation_failed" %}
          Enter an email address like name@example.com.
        {% else %}
          We couldn't send the email. Try again in a moment.
        {% endif %}
      </p>
    {% endif %}
    <button class="button">Email me a code</button>
  </form>
  <p class="caption">Anything kept on your phone stays there until you clear it in the app's Settings or remove the app.</p>
{% endblock %}
