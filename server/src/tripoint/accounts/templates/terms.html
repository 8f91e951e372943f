{% extends "page.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>Last updated 9 January 2027. By using Tripoint you agree to these terms.</p>

<div class="card">
  <p>
    <strong>Tripoint is not an emergency service.</strong> Its information can be late, incomplete
    or wrong, and an empty map does not mean that a place is safe. Follow official instructions, and
    in an emergency call your local emergency number.
  </p>
</div>

<h2>What Tripoint shows</h2>
<p>
  Tripoint gathers headlines and map data from public sources. A story appears once three
  independent sources carry it. That means it is widely reported, not that we have established that
  it is true.
</p>
<p>
  Analyses, incident reports, briefs, transcripts and translations are produced automatically and
  can contain mistakes. Check the linked sources before you rely on them. Do not use Tripoint for
  navigation or for decisions about anyone’s safety.
</p>

<h2>Free use and Premium</h2>
<p>
  You can use Tripoint for free, with daily limits and some map layers locked. Premium removes these
  limits. You buy it from the App Store or Google Play at the price shown before you confirm, and
  you do not need a Tripoint account to do so.
</p>
<dl>
  <dt>Weekly</dt>
  <dd>
    Charged when you confirm, then automatically every week. To stop, cancel in your store account
    at least 24 hours before the next renewal. Premium lasts until the end of the week you paid for.
  </dd>
  <dt>Lifetime</dt>
  <dd>
    One payment for Premium for as long as Tripoint operates. Buying it does not cancel a weekly
    subscription.
  </dd>
  <dt>Cancelling and refunds</dt>
  <dd>
    Deleting the app or your account does not cancel a subscription. Refunds are handled by the
    store you bought from, and a refund ends Premium.
  </dd>
  <dt>Coverage</dt>
  <dd>
    Sources, channels and covered areas change over time. Dispatch audio and scene photos exist for
    some incidents only.
  </dd>
</dl>

<h2>Your account</h2>
<p>
  An account is optional. Anyone who can read your email can sign in to it, so keep your codes to
  yourself. You can <a href="/delete-account">delete it</a> at any time.
</p>

<h2>Fair use</h2>
<p>
  Do not use Tripoint to break the law, to harm or harass anyone, or to obstruct emergency
  responders. Do not overload the service, get around its limits or resell its content. We may
  suspend access that breaks these terms.
</p>

<h2>Content from others</h2>
<p>
  Articles, streams and map data belong to their publishers, whose own terms apply. They are
  credited in the app, under Settings.
</p>

<h2>Liability</h2>
<p>
  Tripoint is provided as it is, and may sometimes be unavailable. As far as the law allows, we are
  not liable for losses that come from relying on it. Nothing here limits the rights that consumer
  law gives you. On Apple devices,
  <a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/">Apple’s standard licence</a>
  also applies.
</p>

<h2>Changes and questions</h2>
<p>
  When these terms change, the date above changes too. Write to
  <a href="mailto:{{ contact_email }}">{{ contact_email }}</a> with any question.
</p>
{% endblock %}
