<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Open Parakh</title>
  <style>
    body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #0C0E10; color: #F2F4F5; font: 15px/22px system-ui, sans-serif; }
    main { box-sizing: border-box; width: 100%; max-width: 400px; padding: 24px; }
    h1 { margin: 24px 0 12px; font-size: 28px; line-height: 34px; }
    p { margin: 0; color: #C2C9D0; }
    a { display: block; margin: 32px 0 16px; padding: 14px; border-radius: 16px; background: linear-gradient(135deg, #14C4A6 40%, #4FA4FF); color: #0A1F14; font-weight: 600; text-align: center; text-decoration: none; }
    small { color: #939CA6; font-size: 13px; }
  </style>
</head>
<body>
  <main>
    <svg width="56" height="56" viewBox="0 0 56 56" role="img" aria-label="Parakh">
      <rect width="56" height="56" rx="16" fill="#14C4A6"/>
      <path d="M28 13c4 3 8 4 13 5 0 12-4 20-13 25-9-5-13-13-13-25 5-1 9-2 13-5z" fill="#0A1F14"/>
      <path d="m23 28 4 4 7-8" fill="none" stroke="#14C4A6" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
    <h1>Continue in the app</h1>
    <p>Tap the button on the phone where Parakh is installed.</p>
    <a id="open-app" href="parakh://">Open Parakh</a>
    <small id="paste-hint" hidden>Nothing happened? Copy this page’s address and paste it into the app’s sign-in screen.</small>
  </main>
  <script>
    const { token, screen: screenPath = "" } = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));
    const button = document.getElementById("open-app");
    if (token) {
      button.href = `parakh://auth/magic?token=${encodeURIComponent(token)}`;
      document.getElementById("paste-hint").hidden = false;
    } else if (/^(alerts|hotspots)(\/[\w-]+)?$/.test(screenPath)) {
      button.href = `parakh://${screenPath}`;
    }
  </script>
</body>
</html>
