<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <script>
      // A desktop window gets the console, which shows this page again inside a phone frame.
      if (window === top && innerWidth >= 800) {
        location.replace(`/console.html#${location.pathname}${location.search}`);
      }
    </script>
    <style>
      /* Linux has neither phone's system font. Inter, if it is installed, is nearer than Arial. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter-Regular'), local('Roboto-Regular');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: local('Inter-Medium'), local('Roboto-Medium');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter-SemiBold'), local('Roboto-Medium');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: local('Inter-Bold'), local('Roboto-Bold');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a0705;
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
