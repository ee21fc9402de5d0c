// Draws the PNG files in this directory. Usage: node assets/draw-icons.mjs <path to Chromium>
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const BRAND_GRADIENT = `
  <linearGradient id="brand" x2="0" y2="1">
    <stop stop-color="#1FC0FA" /><stop offset="1" stop-color="#0089CC" />
  </linearGradient>`;

/** The counter bell, centered on a canvas of 100 units. It is 80 units wide at a `scale` of 1. */
function drawBell(scale) {
  return `
    <mask id="highlight">
      <rect width="100" height="100" fill="white" />
      <path d="M29.5 54A22 22 0 0 1 42 39.5" fill="none" stroke="black" stroke-width="4.5" stroke-linecap="round" />
    </mask>
    <g fill="white" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect x="40" y="16" width="20" height="7" rx="3.5" />
      <rect x="46.5" y="20" width="7" height="12" />
      <path d="M17 62a33 33 0 0 1 66 0 3 3 0 0 1-3 3H20a3 3 0 0 1-3-3Z" mask="url(#highlight)" />
      <rect x="10" y="70" width="80" height="11" rx="5.5" />
    </g>`;
}

const ICONS = [
  // The App Store refuses an icon with transparency, and iOS rounds the corners itself.
  {
    fileName: 'icon.png',
    size: 1024,
    isOpaque: true,
    shapes: `<rect width="100" height="100" fill="url(#brand)" />${drawBell(0.78)}`,
  },
  // Android launchers crop to a circle of 61% of the canvas at worst.
  { fileName: 'adaptive-icon.png', size: 1024, shapes: drawBell(0.5) },
  // Android uses only the alpha channel.
  { fileName: 'notification-icon.png', size: 96, shapes: drawBell(1.1) },
  {
    fileName: 'splash-icon.png',
    size: 512,
    shapes: `<circle cx="50" cy="50" r="50" fill="url(#brand)" />${drawBell(0.64)}`,
  },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { fileName, size, isOpaque, shapes } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${BRAND_GRADIENT}${shapes}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, import.meta.url)),
    omitBackground: !isOpaque,
  });
}
await browser.close();
