/* The app's colours and typeface. */
@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
}

:root {
  --background: #fff;
  --surface: #f5f5f5;
  --card: #fff;
  --text: #000;
  --text-muted: #666;
  --border: #e0e0e0;
  --divider: rgb(0 0 0 / 8%);
  --shadow: rgb(0 0 0 / 10%);
  --primary: #007aff;
  --primary-text: #0066d6;
  --primary-fill: #0066d6;
  --on-fill: #fff;
  --success-text: #1b7032;
  --warning-text: #9a5200;
  --danger-text: #c90014;
  --danger-fill: #c90014;
  --map-land: #e9ecf1;
  --map-grid: #cdd3de;
  --map-label: #5f6773;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #1c1c1e;
    --card: #111113;
    --text: #fff;
    --text-muted: #ababab;
    --border: #38383a;
    --divider: rgb(255 255 255 / 12%);
    --primary: #0a84ff;
    --primary-text: #409cff;
    --success-text: #32d74b;
    --warning-text: #ffb340;
    --danger-text: #ff6961;
    --map-land: #191f2b;
    --map-grid: #2f3a4e;
    --map-label: #9aa6b8;
  }
}
