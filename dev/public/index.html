<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sorijjak</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      [role="switch"] [style*="rgb(0, 150, 136)"] {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
