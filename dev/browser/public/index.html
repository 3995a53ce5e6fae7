<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dawnstand</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone's text field has no intrinsic minimum width and no focus ring. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      /*
       * A covered screen keeps its layout, as on a phone. Under the router's `display: none` every
       * row would measure 0 high, and FlashList would render the whole list to fill the viewport.
       */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
