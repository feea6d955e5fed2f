<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Mesura</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #dev-panel {
        display: none;
      }
      #other-tab {
        padding: 40vh 32px;
        color: #6b7a75;
        font:
          16px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      @media (min-width: 820px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 32px;
          overflow: hidden;
          background: #d9e0de;
        }
        body,
        #dev-panel {
          height: min(844px, 100vh - 24px);
          overflow: hidden;
        }
        /* The transform keeps fixed-position sheets inside the frame. */
        body {
          width: 390px;
          border-radius: 44px;
          box-shadow: 0 12px 40px #15231f33;
          transform: translateZ(0);
        }
        body * {
          scrollbar-width: none;
        }
        #dev-panel {
          display: flex;
          width: 360px;
          border-radius: 16px;
          color-scheme: dark;
        }
      }
    </style>
  </head>
  <body>
    <p id="other-tab" hidden>Mesura is open in another tab. Close that one to go on here.</p>
    <div id="root"></div>
  </body>
</html>
