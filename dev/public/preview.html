<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Routebrief preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #26272b;
        color-scheme: dark;
      }
      #root {
        position: relative;
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
        background: #000;
      }
      /* As on a phone: multi-line inputs grow, and inputs and lists have no browser chrome. */
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // `?production` loads the minified bundle, for timings.
      const isProduction = new URLSearchParams(location.search).has('production');
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}&transform.reactCompiler=true`;
      document.body.append(script);
    </script>
  </body>
</html>
