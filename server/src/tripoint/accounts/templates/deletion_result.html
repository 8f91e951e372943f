{% extends "page.html" %}
{% block title %}{{ "Your account is deleted" if had_account else "No account found" }}{% endblock %}
{% block content %}
{% if had_account %}
<p>
  We’ve removed the account of <strong>{{ email }}</strong> and signed it out everywhere. Uninstall
  the app to remove what is saved on your phone.
</p>
{% else %}
<p>
  There is no Tripoint account for <strong>{{ email }}</strong>. If you signed in with another
  address, <a href="/delete-account">try that one</a>.
</p>
{% endif %}

{% include "subscription_notice.html" %}
{% endblock %}
