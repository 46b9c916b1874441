<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kelvmark</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #15191d;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 412px;
        margin: 0 auto;
        background: #0a0c0e;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
