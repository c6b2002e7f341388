{#- Mail clients need tables and inline styles. Those that read <style> also get the dark theme. -#}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>{{ wording.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #000 !important; }
        .card { background: #1c1c1e !important; border-color: #38383a !important; }
        .code { background: #000 !important; }
        .text { color: #fff !important; }
        .muted { color: #ababab !important; }
        .brand { color: #409cff !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 16px; background: #f5f5f5">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
           style="max-width: 420px; text-align: center; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td class="brand" style="padding-bottom: 20px; color: #0066d6; font-size: 24px; font-weight: 700">Ginnel</td>
      </tr>
      <tr>
        <td class="card" style="padding: 32px 24px; background: #fff; border: 1px solid #e0e0e0; border-radius: 20px">
          <h1 class="text" style="margin: 0; color: #000; font-size: 20px">Here's your code</h1>
          <p class="muted" style="margin: 8px 0 24px; color: #666; font-size: 15px; line-height: 22px">{{ wording.instruction }}</p>
          <p class="code text" style="margin: 0; padding: 16px 0 16px 6px; background: #f5f5f5; border-radius: 12px; color: #000; font-size: 40px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
          <p class="muted" style="margin: 16px 0 0; color: #666; font-size: 13px">It works once, for the next {{ lifetime_minutes }} minutes.</p>
        </td>
      </tr>
      <tr>
        <td class="muted" style="padding: 20px 24px 0; color: #666; font-size: 13px; line-height: 19px">
          Didn't ask for it? You can ignore this email. Nothing happens without the code, so keep it to yourself.
        </td>
      </tr>
    </table>
  </body>
</html>
