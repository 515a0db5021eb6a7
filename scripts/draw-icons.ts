// Draws the Hourwick mark, a flame within a clock's ring, at each size that the platforms ask for.
import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium';

const FLAME =
  'M51 24c1.5 8 6 12.5 9.5 18 2.3 3.6 4 7.6 4 12.5C64.5 63.5 58 70 50 70s-14.5-6.5-14.5-15.5c0-5.5 2.3-9.5 5.5-13 .5 3 1.7 4.8 3.5 5.8C43.5 38 46 30 51 24z' +
  'M50 52c-2.8 3.3-5.5 6-5.5 9.3 0 3 2.5 5.2 5.5 5.2s5.5-2.2 5.5-5.2c0-3.3-2.7-6-5.5-9.3z';

function mark(ink: string) {
  const ticks = [0, 90, 180, 270].map((angle) => `<path d="M50 14.5v4" transform="rotate(${angle} 50 50)"/>`);
  return `<g fill="none" stroke="${ink}" stroke-linecap="round">
      <circle cx="50" cy="50" r="44" stroke-width="6.5" opacity=".28"/>
      <path d="M50 6a44 44 0 1 1-38.1 22" stroke-width="6.5"/>
      <g stroke-width="2.6" opacity=".6">${ticks.join('')}</g>
    </g>
    <path d="${FLAME}" transform="translate(0 2)" fill="${ink}" fill-rule="evenodd"/>`;
}

const ICONS = [
  { name: 'icon', size: 1024, scale: 0.72, corner: 0 },
  { name: 'favicon', size: 96, scale: 0.84, corner: 22 },
  // Android may mask an adaptive icon down to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, scale: 0.52 },
  { name: 'monochrome-icon', size: 1024, scale: 0.52, ink: '#fff' },
  { name: 'notification-icon', size: 96, scale: 0.96, ink: '#fff' },
  { name: 'splash-icon', size: 640, scale: 0.9 },
];

const browser = await chromium.launch(launchOptions);
for (const { name, size, scale, corner, ink = 'url(#warm)' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
    <linearGradient id="warm" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="100">
      <stop stop-color="#FFD88F"/><stop offset=".5" stop-color="#FFB454"/><stop offset="1" stop-color="#FF8A3D"/>
    </linearGradient>
    <radialGradient id="glow" r=".7"><stop stop-color="#3A2412"/><stop offset="1" stop-color="#0A0A10"/></radialGradient>
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="url(#glow)"/>`}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark(ink)}</g></svg>`);
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: corner !== 0 });
}
await browser.close();
