<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ruri 3D</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      canvas {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
        touch-action: none;
        -webkit-user-select: none;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }
      canvas {
        cursor: grab;
      }
    </style>
    <script type="module" src="/src/main.ts"></script>
  </head>
  <body></body>
</html>
