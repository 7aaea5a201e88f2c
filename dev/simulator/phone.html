<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earshot</title>
    <script type="module" src="./phone/main.tsx"></script>
  </head>
  <body></body>
</html>
