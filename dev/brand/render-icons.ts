/** Renders the app icons and the splash image from the brand mark: `npx tsx dev/brand/render-icons.ts`. */
import { chromium } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../../e2e/harness/chromium';
import { brandMark } from '../../src/theme/brand-mark';
import { colors } from '../../src/theme/colors';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');

/** Android launchers may crop everything outside the central 61% of an adaptive icon. */
const ADAPTIVE_ICON_SCALE = 0.66;
/** Android crops the splash image to a circle. */
const SPLASH_SCALE = 0.72;

// The letter is cut out of the bag, because a monochrome icon has only an alpha channel.
const DEFINITIONS = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${colors.brandLight}"/><stop offset="0.75" stop-color="${colors.brand}"/>
  </linearGradient>
  <mask id="letter">
    <rect width="100" height="100" fill="white"/>
    <path d="${brandMark.bowl}" fill="none" stroke="black" stroke-width="${brandMark.bowlWidth}" stroke-linecap="round"/>
    <path d="${brandMark.dots}" fill="black"/>
  </mask>`;

function drawMark(handleColor: string): string {
  return `
    <path d="${brandMark.handle}" fill="none" stroke="${handleColor}" stroke-width="${brandMark.handleWidth}"/>
    <path d="${brandMark.bag}" fill="${colors.onBrand}" mask="url(#letter)"/>`;
}

function scaleAroundCenter(content: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${content}</g>`;
}

const mark = drawMark(colors.peach);
const tile = `<rect width="100" height="100" rx="${brandMark.tileRadius}" fill="${colors.brand}"/>${mark}`;

const IMAGES = [
  { name: 'icon', size: 1024, content: `<rect width="100" height="100" fill="url(#background)"/>${mark}` },
  { name: 'adaptive-icon', size: 1024, content: scaleAroundCenter(mark, ADAPTIVE_ICON_SCALE) },
  { name: 'monochrome-icon', size: 1024, content: scaleAroundCenter(drawMark(colors.onBrand), ADAPTIVE_ICON_SCALE) },
  { name: 'splash-icon', size: 1024, content: scaleAroundCenter(tile, SPLASH_SCALE) },
  { name: 'favicon', size: 96, content: tile },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, size, content } of IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block"><defs>${DEFINITIONS}</defs>${content}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
