<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Atogaki preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <form id="toolbar">
      <label
        >Test login
        <select name="login"></select
      ></label>
      <button name="seed" type="button">Load sample data</button>
    </form>
    <div id="root"></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
