// Renders the PNG files in assets/ from assets/mark.svg:
//   CHROMIUM_PATH="$(command -v chromium)" npm run icons
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { applyOpacity, colors } from '../src/theme/colors';

interface IconSpec {
  fileName: string;
  sizePixels: number;
  /** The width of the mark as a fraction of the image. */
  markScale: number;
  /** A CSS background. The image is transparent without one. */
  background?: string;
  /** Android tints these icons itself and reads only their alpha channel. */
  isMonochrome?: boolean;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const GLOW_BACKGROUND = `radial-gradient(circle, ${applyOpacity(colors.gold, 0.18)}, transparent 62%), ${colors.background}`;

// Android masks an adaptive icon to the central 61% at worst.
const ADAPTIVE_MARK_SCALE = 0.5;

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizePixels: 1024, markScale: 0.72, background: GLOW_BACKGROUND },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePixels: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', sizePixels: 1024, markScale: 0.9 },
  { fileName: 'notification-icon.png', sizePixels: 96, markScale: 1, isMonochrome: true },
];

function buildIconHtml(markSvg: string, spec: IconSpec): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { background: ${spec.background ?? 'none'}; }
      svg { width: ${spec.markScale * 100}vw; }
      ${spec.isMonochrome ? 'path { stroke: white; }' : ''}
    </style>
    ${markSvg}`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const spec of ICON_SPECS) {
    const page = await browser.newPage({
      viewport: { width: spec.sizePixels, height: spec.sizePixels },
    });
    await page.setContent(buildIconHtml(markSvg, spec));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, spec.fileName),
      omitBackground: !spec.background,
    });
  }
  await browser.close();
}

void renderIcons();
