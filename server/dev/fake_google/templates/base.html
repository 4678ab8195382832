<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake Google</title>
    <style>
      body { margin: 24px; color: #1f1f1f; font: 15px/1.5 system-ui, sans-serif; }
      a { color: #0b57d0; overflow-wrap: anywhere; }
      button, input { font: inherit; }
      form { display: grid; gap: 8px; max-width: 420px; margin-bottom: 24px; }
      form button, form input { padding: 10px 14px; text-align: left; }
      nav { display: flex; gap: 16px; margin-bottom: 12px; }
      table { border-collapse: collapse; }
      td, th { padding: 0; border: 1px solid #ddd; }
      th { padding: 0 8px; background: #f3f3f3; font-weight: 400; }
      td input { width: 130px; padding: 4px 6px; border: 0; font-size: 13px; }
      tr:first-child input { background: #c2410c; color: #fff; font-weight: 700; }
    </style>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
