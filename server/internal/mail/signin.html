<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>Sign in to Dapple</title>
  </head>
  <!-- Mail clients need tables and inline styles. The mail loads no image, so opening it tells nobody. -->
  <body style="margin: 0; background: #f1f3f6; color: #151a23; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; text-align: left">
            <tr>
              <td style="background: #2148e8; border-radius: 16px 16px 0 0; padding: 24px 28px">
                <div style="color: #ffffff; font-size: 24px; font-weight: 700; letter-spacing: -0.4px">Dapple</div>
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 16px">
                  <tr>
                    <td width="44%" height="8" style="background: #ffffff; border-radius: 4px"></td>
                    <td width="1%"></td>
                    <td width="16%" style="background: #5fb8f0; border-radius: 4px"></td>
                    <td width="1%"></td>
                    <td width="10%" style="background: #f59e0b; border-radius: 4px"></td>
                    <td width="1%"></td>
                    <td width="27%" style="background: #ffffff; border-radius: 4px"></td>
                  </tr>
                </table>
              </td>
            </tr>
            <tr>
              <td style="background: #ffffff; border: 1px solid #e4e7ec; border-top: 0; border-radius: 0 0 16px 16px; padding: 28px">
                <h1 style="margin: 0; font-size: 24px; line-height: 32px">Your sign-in link</h1>
                <p style="margin: 8px 0 24px; font-size: 16px; line-height: 24px; color: #5f6876">Tap the button on the phone that has Dapple.</p>
                <a
                  href="{{.Link}}"
                  style="display: block; background: #2148e8; border-radius: 14px; padding: 16px; color: #ffffff; font-size: 18px; line-height: 24px; font-weight: 700; text-align: center; text-decoration: none"
                  >Sign in to Dapple</a
                >
                <p style="margin: 28px 0 12px; font-size: 16px; line-height: 24px; color: #5f6876">
                  Reading this on another device? Type this code into the app instead.
                </p>
                <div style="background: #e0e7ff; border-radius: 12px; padding: 16px 0 16px 8px; color: #14278f; font-size: 32px; line-height: 40px; font-weight: 700; letter-spacing: 8px; text-align: center">
                  {{.Code}}
                </div>
                <p style="margin: 24px 0 0; font-size: 14px; line-height: 20px; color: #5f6876">
                  You can use the link or the code once, within {{.LifetimeMinutes}} minutes. Keep both to yourself: anyone who has them can sign in as you.
                </p>
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 28px; font-size: 14px; line-height: 20px; color: #5f6876; text-align: center">
                If you didn't ask to sign in, you can ignore this email.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
