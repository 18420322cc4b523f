<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ruri</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bars" aria-hidden="true">
      <svg viewBox="0 0 68 13" fill="currentColor">
        <path
          d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3zM30 12.5 22.5 4a11 11 0 0 1 15 0z"
        />
        <rect
          x="42.5"
          y="0.5"
          width="22"
          height="12"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity="0.5"
        />
        <rect x="44" y="2" width="19" height="9" rx="2" />
        <rect x="66" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
      </svg>
    </div>
  </body>
</html>
