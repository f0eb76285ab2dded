<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- The preview contacts no outside host, so the publishers' photos are blocked and artwork shows. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <link rel="icon" href="data:," />
    <title>Dapsa preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
