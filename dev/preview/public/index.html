<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Setlight preview</title>
    <style>
      /* Select no element by an ancestor's `:has()` or `[style]`: each tap and drag would restyle whole lists. */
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
      /* A covered screen keeps its layout, as on a phone. A list whose rows measure 0 would mount rows without end. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      /* Native inputs have no focus ring or frame, and a multiline one grows with its text. */
      input,
      textarea,
      select {
        outline: none;
      }
      input {
        text-overflow: ellipsis;
      }
      textarea {
        field-sizing: content;
      }
      select {
        appearance: none;
        padding: 0 16px;
        border: 0;
        background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 10 5'%3E%3Cpath d='M0 0h10L5 5z' fill='%23858990'/%3E%3C/svg%3E")
          right 16px center / 10px no-repeat;
        font-size: 16px !important;
      }
      option {
        background: Canvas;
        color: CanvasText;
      }
      /* A switch of a phone's size: its frame, track and thumb. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(+ div + input[role='switch']) {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(+ input[role='switch']) {
        left: 0;
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background: white !important;
      }
      div:has(+ input[role='switch']:checked) {
        left: 20px;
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
      div:has(> [style*='opacity'] > [role='status']) {
        padding: 0 !important;
      }
      [style*='justify-content: flex-end; flex-direction: column']:has(> :empty),
      [style*='flex-direction: column-reverse']:has(> :empty) {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
