<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Halqa preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #d9dbc5;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        border: 0;
        border-radius: 36px;
        box-shadow: 0 12px 48px #00352733;
      }
    </style>
  </head>
  <body>
    <iframe title="Halqa" allow="autoplay; clipboard-read; clipboard-write; geolocation"></iframe>
    <script>
      // An invite link opens this page at /join/CODE; the app receives it as its launch link.
      const query = location.pathname === '/' ? '' : `?link=${encodeURIComponent(location.href)}`;
      document.querySelector('iframe').src = `/app.html${query}`;
      history.replaceState(null, '', '/');
    </script>
  </body>
</html>
