{% extends "page.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>Last updated 9 January 2027.</p>

<div class="card">
  <p><strong>Your position stays on your phone.</strong> It is used only to centre the map.</p>
  <p><strong>Translation happens on your phone.</strong> No headline is sent out to be translated.</p>
  <p><strong>No ads and no profile.</strong> We keep no record of what you read, and sell no data.</p>
</div>

<h2>What we store</h2>
<dl>
  <dt>A random user ID and your language</dt>
  <dd>
    Created when you first follow a region, buy Premium or sign in. If you never sign in, we delete
    them, with your follows, after 180 days without use.
  </dd>
  <dt>Your email address, if you sign in</dt>
  <dd>
    Used only to send your codes, which pass through our mail provider. It is kept until you delete
    your account. If you ask for a code and never use it, the address is deleted within two days.
  </dd>
  <dt>The regions you follow</dt>
  <dd>
    With your delivery times, your time zone and each device’s notification token, so that briefs
    arrive when you want them.
  </dd>
  <dt>Your purchases</dt>
  <dd>
    The store’s reference, the product, its dates and whether it was refunded. We never receive your
    payment details.
  </dd>
  <dt>Counts that prevent abuse</dt>
  <dd>
    Our server sees your IP address when the app connects. To limit sign-in attempts it keeps a
    scrambled form of your IP and email addresses, for up to two days.
  </dd>
</dl>
<p>
  We use this data to provide the service you asked for and to keep it secure. Your settings, daily
  reading count and saved content stay on your phone.
</p>

<h2>Who else the app connects to</h2>
<p>
  News and map data come from our server. These are the only other connections. Each of these
  companies sees your IP address and applies its own privacy policy.
</p>
<dl>
  <dt>Map tiles</dt>
  <dd>Mapbox sees the area of the map in view. We switch its telemetry off.</dd>
  <dt>Live TV and articles</dt>
  <dd>A broadcaster or publisher sees the stream or page that you open.</dd>
  <dt>The App Store and Google Play</dt>
  <dd>They show prices, take payments and confirm your purchases to us.</dd>
  <dt>Notifications</dt>
  <dd>Apple or Google registers your device and delivers the notifications for your briefs.</dd>
  <dt>Translation models</dt>
  <dd>
    Languages are downloaded from Apple or Google. On Android, Google’s translation library, ML Kit,
    also sends Google usage data: device and app information, identifiers, the languages used, text
    sizes, timings and errors. It does not send the text.
  </dd>
</dl>

<h2>Deleting your data</h2>
<p>
  Delete your account in the app’s Settings, or <a href="/delete-account">on the web</a>. Your user,
  email address, follows and notification tokens are removed at once. The store’s reference to a
  purchase is kept, no longer linked to you, so that restores and refunds still work.
</p>

<h2>Your rights</h2>
<p>
  To see, correct or export your data, or to object to its use, write to
  <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. You can also complain to your data
  protection authority. Tripoint is not directed at children.
</p>
{% endblock %}
