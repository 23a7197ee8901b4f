<!doctype html>
<html lang="en">
  <title>Signing in</title>
  <script>
    new BroadcastChannel('auth-callback').postMessage(location.search);
    window.close();
  </script>
</html>
