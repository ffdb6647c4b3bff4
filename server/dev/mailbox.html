<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev mailbox</title>
    <style>
      body {
        max-width: 560px;
        margin: 32px auto;
        padding: 0 16px;
        color: #151a23;
        font:
          16px/24px system-ui,
          sans-serif;
      }
      summary {
        padding: 12px 0;
        border-top: 1px solid #e4e7ec;
        cursor: pointer;
      }
      iframe {
        width: 100%;
        height: 680px;
        border: 0;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <h1>Dev mailbox</h1>
    <p>The dev server keeps its mail here instead of sending it. Reload to see new mail.</p>
    {{range $index, $mail := .}}
    <details {{if eq $index 0}}open{{end}}>
      <summary>{{.To}} · code <strong>{{.Code}}</strong> · <a href="{{.Link}}">open the link</a></summary>
      <iframe title="{{.Subject}}" sandbox srcdoc="{{.HTML}}"></iframe>
    </details>
    {{else}}
    <p><strong>No mail yet.</strong> Ask for a sign-in link in the app.</p>
    {{end}}
  </body>
</html>
