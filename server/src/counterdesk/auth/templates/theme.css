/* The app's palette. */
:root {
  --brand: #00aeef;
  --on-brand: #ffffff;
  --accent: #007bb5;
  --on-accent: #ffffff;
  --accent-text: #006a9c;
  --accent-tint: #e0f5fd;
  --background: #f8f9fa;
  --surface: #ffffff;
  --input-background: #ffffff;
  --text: #1a1a1a;
  --text-muted: #5b6769;
  --border: #e0e0e0;
  --border-strong: #848f91;
  --danger: #c0301f;
  --danger-tint: #fdedeb;
  --success: #146c3a;
  --success-tint: #dff7e9;
  --warning: #855000;
  --warning-tint: #fef1d6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #00aeef;
    --on-accent: #04202b;
    --accent-text: #3cc3f5;
    --accent-tint: #19343d;
    --background: #121212;
    --surface: #1e1e1e;
    --input-background: #2c2c2c;
    --text: #f8f9fa;
    --text-muted: #a8a8a8;
    --border: #333333;
    --border-strong: #7a7a7a;
    --danger: #ff8a7d;
    --danger-tint: #3a2321;
    --success: #55db8e;
    --success-tint: #1f3828;
    --warning: #f7be55;
    --warning-tint: #3d311a;
  }
}
