<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta http-equiv="refresh" content="0; url={{ app_url }}">
    <title>Join your team on Leavebook</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 100vh;
        margin: 0;
        padding: 0 24px;
        background: linear-gradient(135deg, #a8330a, #cc460e);
        color: #fff;
        font: 17px/24px system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        margin: 0;
        font-size: 28px;
        line-height: 36px;
      }
      a {
        margin: 24px 0 8px;
        padding: 14px 24px;
        border-radius: 999px;
        background: #fff;
        color: #9a3412;
        font-weight: 700;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>Join your team on Leavebook</h1>
    <a href="{{ app_url }}">Open Leavebook</a>
    <p>Nothing happens? Install Leavebook on this phone, then open this link again.</p>
  </body>
</html>
