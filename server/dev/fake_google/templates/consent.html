{% extends "base.html" %}
{% block body %}
<h1>Fake Google</h1>
<p>Leavebook wants to see and edit your spreadsheets. Choose a test login:</p>
<form method="post">
  {% for login in logins %}
  <button name="email" value="{{ login.email }}">
    <b>{{ login.name }}</b> · {{ login.description }}<br>{{ login.email }}
  </button>
  {% endfor %}
</form>
<form method="post">
  <label for="email">Or any email</label>
  <input id="email" name="email" type="email" required>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="partial_scope">Untick spreadsheet access</button>
  <button name="decision" value="no_drive_scope">Untick Drive access</button>
  <button name="decision" value="deny" formnovalidate>Deny</button>
</form>
{% endblock %}
