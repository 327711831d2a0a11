<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Potli</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="tailwind.css" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="phone.js"></script>
  </body>
</html>
