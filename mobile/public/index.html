<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0066cc" />
    <meta name="color-scheme" content="light dark" />
    <title>Visitor Companion</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #launch {
        flex: 1;
        background: #0066cc;
        color: #fff;
        font:
          600 16px/24px system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        #launch {
          background: #12559f;
        }
      }
      #launch details {
        position: relative;
        height: 100%;
        max-width: 640px;
        margin: auto;
      }
      #launch summary {
        position: absolute;
        right: 16px;
        bottom: 68px;
        padding: 12px 20px;
        border-radius: 28px;
        background: #dc3545;
        list-style: none;
        cursor: pointer;
      }
      #launch summary::-webkit-details-marker,
      #launch [open] summary {
        display: none;
      }
      #launch h1 {
        position: absolute;
        inset: 0 0 auto;
        margin: 16px;
        font: inherit;
        text-align: center;
      }
      #launch nav {
        display: grid;
        gap: 8px;
        padding: 72px 16px 0;
      }
      #launch a {
        display: grid;
        grid-template-columns: 1fr auto 1fr;
        padding: 24px 16px;
        border-radius: 16px;
        background: #dc3545;
        color: inherit;
        font-size: 20px;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- On a slow link the app takes many seconds to arrive. The emergency calls do not wait for it. -->
      <main id="launch">
        <h1>Visitor Companion · <span lang="ar">رفيق الزائر</span></h1>
        <details>
          <summary>Emergency · <span lang="ar">الطوارئ</span></summary>
          <nav>
            <a href="tel:999">Ambulance <span>999</span> <span lang="ar" dir="rtl">الإسعاف</span></a>
            <a href="tel:999">Police <span>999</span> <span lang="ar" dir="rtl">الشرطة</span></a>
            <a href="tel:999">Fire <span>999</span> <span lang="ar" dir="rtl">الإطفاء</span></a>
          </nav>
        </details>
      </main>
    </div>
  </body>
</html>
