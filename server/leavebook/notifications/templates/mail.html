{% set badge_colors = {
  "Pending": "background:#FEF3C7;color:#92400E",
  "Approved": "background:#DCFCE7;color:#166534",
  "Rejected": "background:#FEE2E2;color:#B91C1C",
} %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ heading }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F6F4F2;color:#1C1917;
               font:15px/21px 'Be Vietnam Pro',-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
           style="max-width:520px">
      <tr>
        <td style="padding:24px;border-radius:16px 16px 0 0;color:#FFFFFF;background:#C2410C;
                   background-image:linear-gradient(135deg,#A8330A,#CC460E)">
          <div style="font-size:13px">Leavebook · {{ content.workbook_title }}</div>
          <h1 style="margin:6px 0 0;font-size:22px;line-height:30px">{{ heading }}</h1>
        </td>
      </tr>
      <tr>
        <td style="padding:20px 24px 24px;background:#FFFFFF;border:1px solid #E7E3DF;border-top:0;
                   border-radius:0 0 16px 16px">
          <span style="display:inline-block;padding:2px 10px;border-radius:999px;font-size:12px;
                       font-weight:600;{{ badge_colors[content.status] }}">{{ content.status }}</span>
          <table width="100%" cellpadding="0" cellspacing="0" style="margin:8px 0 24px">
            {% for label, value in facts.items() %}
            <tr>
              <th align="left" valign="top"
                  style="padding:11px 16px 11px 0;border-bottom:1px solid #E7E3DF;color:#6B645E;
                         font-weight:400;white-space:nowrap">{{ label }}</th>
              <td align="right"
                  style="padding:11px 0;border-bottom:1px solid #E7E3DF;font-weight:600;
                         white-space:pre-line;word-break:break-word">{{ value }}</td>
            </tr>
            {% endfor %}
          </table>
          <a href="{{ content.status_cell_url }}"
             style="display:block;padding:15px 20px;border-radius:999px;background:#C2410C;
                    color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">
            {{ "Open in spreadsheet" if is_decision else "Decide in the spreadsheet" }}
          </a>
          <p style="margin:12px 0 0;color:#6B645E;font-size:13px;text-align:center">
            {% if is_decision %}
            It is row {{ content.row_number }} in the {{ content.tab_title }} tab.
            {% else %}
            Set the status of row {{ content.row_number }} in the {{ content.tab_title }} tab to
            Approved or Rejected.
            {% endif %}
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
