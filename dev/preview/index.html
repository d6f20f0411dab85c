<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daylace preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #cbd5e1;
      }
      * {
        scrollbar-width: none;
      }
      /* On a phone, a multiline input grows with its text. */
      textarea {
        field-sizing: content;
        flex-shrink: 0;
      }
      /* On a phone, a covered screen keeps its layout and its scroll position. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      @media (min-width: 500px) and (pointer: fine) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 20px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="BUNDLE_URL"></script>
  </body>
</html>
