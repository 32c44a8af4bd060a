<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tuckaway</title>
    <link rel="icon" href="/icon.png" />
    <link rel="stylesheet" href="/shell.css" />
    <link rel="stylesheet" href="/system-ui.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="launch-screen" class="shell">
      <div class="phone" role="img" aria-label="Tuckaway"></div>
    </div>
  </body>
</html>
