<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#111318" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #111318;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      .announcer {
        position: absolute;
        top: 0;
        clip-path: inset(50%);
      }
      /* Hidden overflow can still be scrolled by a focus, which would leave a rising sheet in mid-air. */
      [role='dialog'] [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      [role='button'] {
        user-select: none;
      }
      [tabindex='-1']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>HACCP Log needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
