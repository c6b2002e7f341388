{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block title %}Privacy{% endblock %}

{% block content %}
  <article>
    <h1>Privacy</h1>
    <p>What Ginnel keeps, who can see it and how to remove it.</p>

    <ul class="card checklist">
      <li>{{ render_icon("check") }} Your drinks stay on your phone unless you turn on sync.</li>
      <li>{{ render_icon("check") }} Your GPS position is never stored on our server.</li>
      <li>{{ render_icon("check") }} No adverts, no analytics of our own and no cookies.</li>
      <li>{{ render_icon("check") }} You can delete your account at any time.</li>
    </ul>

    <h2>On your phone</h2>
    <p>You can find pubs, plan crawls and log drinks without an account. The pubs you've marked as visited, crawls you haven't shared, and your progress on a crawl are stored only on your phone, even when you're signed in, unless you choose to show guests which stop you've reached. Your drink log is left out of your phone's cloud backup.</p>

    <h2>Your location and searches</h2>
    <p>To find pubs and work out walking routes, the app sends our server your position, what you search for, the pubs you open and a crawl's stops, even if you haven't shared it. They're used for that request, and are neither stored nor logged. You can refuse location access and pick a town instead. The app also contacts our server to check that you're online.</p>

    <h2>If you sign in</h2>
    <dl>
      <dt>Your email address</dt>
      <dd>It identifies your account, and is kept with the date you signed up. We send it nothing but codes, and other users never see it. A code lasts 10 minutes, and we keep only a hash of it.</dd>
      <dt>Your signed-in phones</dt>
      <dd>For each, when its sign-in ends and how far its clock is out, so that your latest edit wins.</dd>
      <dt>Favourites and Want to visit</dt>
      <dd>Synced between your phones, unless you turn that off. They count, without your name, towards Trending, Popular and Hidden gems.</dd>
      <dt>Drinks, only if you turn on sync</dt>
      <dd>Each drink's type, name, size, strength, rating, notes, pub, crawl and time. Ratings help to rank Hidden gems. Other users never see your drinks or ratings.</dd>
      <dt>Crawls you share or join</dt>
      <dd>Anyone with the code sees the name, date, times, stops and how many are going, but not who. We keep who joined, when, and whether they left. The stops count towards Trending.</dd>
      <dt>The stop you've reached, only if you agree</dt>
      <dd>An organiser can show it to the people who joined their crawl. It's erased after 3 hours.</dd>
      <dt>Your reports</dt>
      <dd>Quiz nights, and whether a pub has a beer garden or welcomes dogs, kept with your account. Others see only the combined result.</dd>
    </dl>
    <p>When you delete a synced drink, saved pub or shared crawl, we keep its identifier and the time until you delete your account, so that an old copy on another phone can't bring it back. For a saved pub, that shows which pub it was.</p>

    <h2>Who else is involved</h2>
    <p>Google draws the map in the app, so it receives the area you're looking at and details of your device under <a href="https://policies.google.com/privacy">its own privacy policy</a>. Directions gives your maps app the pub's position and nothing else. Our email provider handles your address to deliver codes. We don't sell your data.</p>

    <h2>Security and logs</h2>
    <p>Data is encrypted between your phone and our server. The server logs the kind of request, its result and how long it took, never a position, search, code or address. To limit abuse, it counts sign-in tries, mistyped crawl codes, syncs and reports against a scrambled form of your IP address, email address or account for up to a day.</p>

    <h2>You're in control</h2>
    <p>In Settings you can export your data, turn either sync off and remove the server's copy, or clear everything from your phone.</p>
    <p>Delete your account in Settings or <a href="/delete-account">on the web</a>. You're signed out everywhere and your email address is erased at once. Everything else usually goes within minutes, and always within 30 days. People who joined your crawls keep the copy on their phones.</p>

    <h2>Questions</h2>
    <p>Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. Ginnel is for people aged 18 and over.</p>
  </article>
{% endblock %}
