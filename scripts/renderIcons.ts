/** Renders the PNG files in assets/ from the SVG files in assets/source/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

interface Icon {
  fileName: string;
  sizePixels: number;
  hasSky: boolean;
  /** The mark's size as a fraction of the icon's. */
  markScale: number;
  isMonochrome?: boolean;
}

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
// Android masks an adaptive icon to as little as the central 66 of its 108 dp.
const ADAPTIVE_MARK_SCALE = 0.54;

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, hasSky: true, markScale: 0.8 },
  { fileName: 'adaptive-background.png', sizePixels: 432, hasSky: true, markScale: 0 },
  { fileName: 'adaptive-foreground.png', sizePixels: 432, hasSky: false, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'adaptive-monochrome.png',
    sizePixels: 432,
    hasSky: false,
    markScale: ADAPTIVE_MARK_SCALE,
    isMonochrome: true,
  },
  { fileName: 'notification-icon.png', sizePixels: 96, hasSky: false, markScale: 1, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePixels: 1024, hasSky: false, markScale: 1 },
];

function readSource(fileName: string): string {
  return readFileSync(path.join(ASSET_DIRECTORY, 'source', fileName), 'utf8');
}

function createPage({ hasSky, markScale, isMonochrome }: Icon): string {
  const markStyle = `inset: ${(1 - markScale) * 50}%; filter: ${isMonochrome ? 'brightness(0) invert(1)' : 'none'}`;
  return `<style>div { position: fixed; inset: 0 } svg { display: block }</style>
    <div>${hasSky ? readSource('sky.svg') : ''}</div>
    <div style="${markStyle}">${readSource('mark.svg')}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
      await page.setContent(createPage(icon));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, icon.fileName),
        omitBackground: !icon.hasSky,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
