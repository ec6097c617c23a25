<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Read Scripture, reflect and pray every day." />
    <meta name="theme-color" content="#F7F3EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#131915" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f3ea;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131915;
        }
      }
      textarea {
        field-sizing: content;
      }
      /* A smaller span, such as a verse number, must not push its line apart from the next. */
      [dir='auto'] :is(span, button)[style*='font-size'] {
        line-height: 1;
      }
      :focus-visible {
        outline: 2px solid #55834f;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
