<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Per500</title>
    <!-- Inline, or the browser asks for an icon on every screen, offline too. -->
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #0a0a0a;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone, where a scroll bar takes no room. */
      * {
        scrollbar-width: none;
      }
      /* As on a phone, a covered screen keeps its layout. In one of no height, every row fits. */
      #root :is([aria-hidden='true'], [hidden])[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      ::selection {
        background: #ef6f4f66;
      }
    </style>
    <script>
      // As on a phone, a tap on the keypad leaves the focus in the field.
      addEventListener(
        'mousedown',
        (event) => event.target.closest('[data-testid=keypad]') && event.preventDefault(),
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
