{% extends "base.html" %}
{% block body %}
<h1>Fake Google</h1>
<h2>Spreadsheets</h2>
<p>Open one to decide a request, or paste its link into “Connect by link or ID”.</p>
<ul>
  {% for spreadsheet in state.spreadsheets.values() %}
  {% set url = base_url ~ "spreadsheets/d/" ~ spreadsheet.id ~ "/edit" %}
  <li>
    <a href="{{ url }}"><b>{{ spreadsheet.properties.title }}</b></a>, owned by {{ spreadsheet.owner_email }}<br>
    <code style="user-select: all">{{ url }}</code>
  </li>
  {% endfor %}
</ul>
<h2>Test logins</h2>
<ul>
  {% for login in state.logins.values() %}
  <li>{{ login.email }}: {{ login.description }}</li>
  {% endfor %}
</ul>
<h2>Mail</h2>
<ul>
  {% for mail in state.mails | reverse %}
  <li><a href="/mail/{{ loop.revindex0 }}">{{ mail.subject }}</a>, to {{ mail.to | join(", ") }}</li>
  {% else %}
  <li>None yet</li>
  {% endfor %}
</ul>
{% endblock %}
