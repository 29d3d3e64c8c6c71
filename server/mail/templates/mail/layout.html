{# Mail clients need tables and inline styles, and some drop the attributes of html and body. #}<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #fff7ed">
    <table role="presentation" lang="{{ language }}" dir="{{ direction }}" width="100%" cellpadding="0" cellspacing="0" style="background: #fff7ed">
      <tr>
        <td align="center" style="padding: 24px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; color: #3f2a20; font: 15px/1.65 -apple-system, 'Segoe UI', Roboto, Tahoma, Arial, sans-serif; overflow-wrap: break-word">
            <tr>
              <td style="padding-bottom: 20px; color: #21130c; font-size: 17px; font-weight: 700">
                <img src="{{ logo_url }}" width="40" height="40" alt="" style="vertical-align: middle">&nbsp;
                <span style="vertical-align: middle">{{ product_name }}</span>
              </td>
            </tr>
            <tr>
              <td style="padding: 28px 24px 12px; border: 1px solid #e4d8cd; border-radius: 22px; background: #ffffff">
                <h1 style="margin: 0 0 12px; color: #21130c; font-size: 22px; line-height: 1.55">{{ heading }}</h1>
                {% for paragraph in paragraphs %}<p style="margin: 0 0 12px">{{ paragraph }}</p>{% endfor %}
                {% if action_url %}
                  <a href="{{ action_url }}" style="display: block; margin: 24px 0; padding: 14px 16px; border-radius: 12px; background: #c2410c; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ action_label }}</a>
                {% endif %}
                {% if footnote %}
                  <p style="margin: 0 0 20px; padding: 12px 14px; border-radius: 14px; background: #fff4e8; font-size: 14px">{{ footnote }}</p>
                {% endif %}
                {% if action_url %}
                  <p style="margin: 0 0 4px; padding-top: 16px; border-top: 1px solid #efe7df; color: #6b4636; font-size: 13px">{{ link_hint }}</p>
                  <p dir="ltr" style="margin: 0 0 12px; font-size: 13px; word-break: break-all"><a href="{{ action_url }}" style="color: #ac3a0b">{{ action_url }}</a></p>
                {% endif %}
              </td>
            </tr>
            <tr>
              <td align="center" style="padding-top: 20px; color: #76503d; font-size: 13px">{{ footer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
