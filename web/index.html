<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content="#1976D2" />
        <title>Shop POS</title>
        <link rel="icon" href="data:," />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <main id="root"></main>
        <script vite-ignore src="/checkBrowser.js"></script>
        <script type="module" src="./main.js"></script>
    </body>
</html>
