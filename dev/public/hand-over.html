<!doctype html>
<html lang="en-GB">
  <title>Windowsill</title>
  <meta name="color-scheme" content="light dark" />
  <script>
    // Sets up a phone's own storage, which the page around it can't reach, and opens the app.
    const given = new URLSearchParams(location.hash.slice(1));
    if (given.has("token")) localStorage.clear();
    if (given.get("token")) localStorage.setItem("windowsill.token", given.get("token"));
    localStorage.setItem("windowsill.dev.apiUrl", given.get("apiUrl"));
    location.replace("/");
  </script>
</html>
