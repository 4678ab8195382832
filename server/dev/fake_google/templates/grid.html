{% extends "base.html" %}
{% block body %}
<h1><a href="/">Fake Google</a> / {{ spreadsheet.properties.title }}</h1>
<p>A cell is saved when you press Enter or leave it. Type dates as 2027-03-22.</p>
<nav>
  {% for other in spreadsheet.sheets %}
  {% if other is sameas sheet %}<b>{{ other.title }}</b>{% else %}<a href="?gid={{ other.sheet_id }}">{{ other.title }}</a>{% endif %}
  {% endfor %}
</nav>
<table>
  {% for row in rows %}
  {% set row_index = loop.index0 %}
  <tr>
    <th>{{ row_index + 1 }}</th>
    {% for column_index in range(column_count) %}
    {% set reference = format_cell_reference(row_index + 1, column_index) %}
    <td>
      <input id="{{ reference }}" aria-label="{{ reference }}" value="{{ row[column_index] }}"
             data-url="cells/{{ sheet.sheet_id }}/{{ row_index }}/{{ column_index }}"
             {{ "readonly" if is_read_only }}>
    </td>
    {% endfor %}
  </tr>
  {% endfor %}
</table>
<script>
  document.addEventListener("change", ({ target }) =>
    fetch(target.dataset.url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ text: target.value }),
      keepalive: true,
    }),
  );
  const linkedCell = document.getElementById(new URLSearchParams(location.hash).get("range"));
  linkedCell?.focus();
  linkedCell?.select();
</script>
{% endblock %}
