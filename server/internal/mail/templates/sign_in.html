<!doctype html>
{{/* Mail clients drop style sheets and remote images, hence the tables, inline styles and drawn logo. */ -}}
<html lang="{{.Strings.LanguageTag}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.Strings.Button}}</title>
</head>
<body style="margin:0;padding:0;background:#F5F5F5;">
  <div style="display:none;max-height:0;overflow:hidden;">{{.Validity}}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F5F5F5;font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;">
    <tr>
      <td align="center" style="padding:24px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;">
          <tr>
            <td bgcolor="#1A1A1A" style="padding:28px 24px 32px;border-radius:20px 20px 0 0;">
              <table role="presentation" cellpadding="0" cellspacing="0">
                <tr>
                  <td width="34" height="34" align="center" bgcolor="#FF9500" aria-hidden="true" style="border-radius:17px 17px 17px 4px;color:#1A1A1A;font-size:20px;line-height:34px;">&#10022;</td>
                  <td style="padding-left:10px;color:#FFFFFF;font-size:22px;font-weight:700;">Perambo</td>
                </tr>
              </table>
              <h1 style="margin:36px 0 10px;color:#FFFFFF;font-size:28px;line-height:34px;">{{.Strings.Heading}}</h1>
              <p style="margin:0 0 24px;color:#AEAEB2;font-size:17px;line-height:24px;">{{.Strings.Introduction}}</p>
              <a href="{{.Link}}" style="display:block;padding:15px 20px;border-radius:26px;background:#FF9500;color:#1A1A1A;font-size:17px;line-height:22px;font-weight:700;text-align:center;text-decoration:none;">{{.Strings.Button}}</a>
            </td>
          </tr>
          <tr>
            <td align="center" bgcolor="#FFFFFF" style="padding:28px 24px;border-radius:0 0 20px 20px;">
              <p style="margin:0 0 12px;color:#4F4F54;font-size:15px;line-height:20px;">{{.Strings.CodePrompt}}</p>
              <p style="margin:0 0 16px;padding:16px 8px;border:2px dashed #FF9500;border-radius:12px;color:#1A1A1A;font-family:ui-monospace,Menlo,Consolas,monospace;font-size:28px;line-height:34px;font-weight:700;letter-spacing:3px;white-space:nowrap;">{{.Code}}</p>
              <p style="margin:0;color:#4F4F54;font-size:14px;line-height:20px;">{{.Validity}}</p>
            </td>
          </tr>
          <tr>
            <td align="center" style="padding:20px 24px 0;color:#4F4F54;font-size:13px;line-height:18px;">{{.Strings.Footer}}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
