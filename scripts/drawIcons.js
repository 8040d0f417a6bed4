// Renders the images of assets/ from the logo's geometry. Run it after changing the logo: node scripts/drawIcons.js
import path from 'node:path';
import { chromium } from '@playwright/test';
import { ROOT_DIRECTORY } from '../dev/stack/environment.js';
import { findChromium } from '../dev/stack/executables.js';

const STAIRCASE_PATH = 'M10 80h22V60h20V40h20V20h12';

const DEFINITIONS = `<defs>
  <radialGradient id="background" cx="0.72" cy="0.12" r="1">
    <stop offset="0" stop-color="#164071"/><stop offset="0.45" stop-color="#0F2747"/><stop offset="1" stop-color="#0A0F1E"/>
  </radialGradient>
  <linearGradient id="line" x1="0" y1="1" x2="0.8" y2="0.2">
    <stop offset="0" stop-color="#3D8BFF"/><stop offset="1" stop-color="#00D4FF"/>
  </linearGradient>
  <filter id="glow" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="4"/></filter>
</defs>`;

function drawStaircase(stroke, width, attributes = '') {
  return `<path d="${STAIRCASE_PATH}" fill="none" stroke="${stroke}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round" ${attributes}/>`;
}

const COLOR_MARK = `${drawStaircase('#00D4FF', 8, 'filter="url(#glow)" opacity="0.45"')}${drawStaircase('url(#line)', 7.5)}
  <circle cx="85" cy="20" r="14" fill="#00D4FF" opacity="0.25"/><circle cx="85" cy="20" r="8" fill="#FFFFFF"/>`;

/** Android tints these icons and reads only their alpha channel. */
const WHITE_MARK = `${drawStaircase('#FFFFFF', 9)}<circle cx="86" cy="20" r="10" fill="#FFFFFF"/>`;

function drawBackground(cornerRadius = 0) {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function centerMark(mark, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-51 -48)">${mark}</g>`;
}

/** Keeps the mark inside the circle that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.49;

const IMAGES = [
  { name: 'icon', size: 1024, content: drawBackground() + centerMark(COLOR_MARK, 0.7) },
  { name: 'adaptive-icon', size: 1024, content: centerMark(COLOR_MARK, ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-background', size: 512, content: drawBackground() },
  { name: 'adaptive-icon-monochrome', size: 1024, content: centerMark(WHITE_MARK, ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, content: centerMark(WHITE_MARK, 0.95) },
  { name: 'splash-icon', size: 1024, content: centerMark(COLOR_MARK, 0.65) },
  { name: 'favicon', size: 48, content: drawBackground(22) + centerMark(COLOR_MARK, 0.8) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, size, content } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${DEFINITIONS}${content}</svg>`,
  );
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'assets', `${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
