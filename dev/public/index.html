<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalkline</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #020406;
        color: #a4b0b7;
      }
      #root {
        display: flex;
      }
      .preview-notice {
        margin: auto;
        padding: 24px;
        font: 18px/1.5 sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p class="preview-notice">Compiling Chalkline. The first time can take a few minutes.</p>
    </div>
  </body>
</html>
