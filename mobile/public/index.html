<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0066cc" />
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
        display: grid;
        grid-template-columns: minmax(0, 448px);
        place-content: center;
        gap: 8px;
        padding: 16px;
        background: #0066cc;
        color: #fff;
        font:
          700 20px/28px system-ui,
          sans-serif;
      }
      #launch h1 {
        margin: 0 0 16px;
        font: inherit;
        text-align: center;
      }
      #launch a {
        display: grid;
        grid-template-columns: 1fr auto 1fr;
        padding: 22px 16px;
        border-radius: 16px;
        background: #dc3545;
        color: inherit;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- On a slow link the app takes many seconds to arrive. The emergency calls do not wait for it. -->
      <main id="launch">
        <h1>Visitor Companion<br /><span lang="ar">رفيق الزائر</span></h1>
        <a href="tel:999">Ambulance <span>999</span> <span lang="ar" dir="rtl">الإسعاف</span></a>
        <a href="tel:999">Police <span>999</span> <span lang="ar" dir="rtl">الشرطة</span></a>
        <a href="tel:999">Fire <span>999</span> <span lang="ar" dir="rtl">الإطفاء</span></a>
      </main>
    </div>
  </body>
</html>
