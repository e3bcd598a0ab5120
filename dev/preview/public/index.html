<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Setlight preview</title>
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
      /* Native inputs have no focus ring or frame, and a multiline one grows with its text. */
      input,
      textarea,
      select {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      select {
        padding: 0 12px;
        border: 0;
        background: transparent;
        font-size: 16px !important;
      }
      option {
        background: Canvas;
        color: CanvasText;
      }
      /* The stand-ins for the mail composer, the share sheet and the print dialog. */
      dialog {
        width: 640px;
        font-family: sans-serif;
      }
      dialog > * {
        display: block;
        margin: 12px 0;
        white-space: pre-wrap;
      }
      dialog iframe {
        width: 100%;
        height: 60vh;
        background: white;
      }
      /* The toast containers' SafeAreaView: a phone pads it only where it overlaps an unsafe area. */
      [style*='justify-content: flex-end; flex-direction: column'] > div,
      [style*='flex-direction: column-reverse'] > div {
        padding: 0 !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
