/** Renders the SVG drawings in assets/ to the PNG files that the build uses. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { launchBrowser } from './browser';

interface Picture {
  source: string;
  target: string;
  pixels: number;
  css?: string;
}

const root = path.resolve(__dirname, '..');

const pictures: Picture[] = [
  { source: 'assets/icon.svg', target: 'assets/icon.png', pixels: 384 },
  { source: 'assets/icon.svg', target: 'assets/favicon.png', pixels: 48 },
  // A launcher shows the middle 72 of an adaptive icon's 108 dp, and draws the disc itself.
  { source: 'assets/icon.svg', target: 'assets/adaptive-icon.png', pixels: 432, css: 'svg { scale: calc(72 / 108) } #disc { display: none }' },
  { source: 'assets/tile-preview.svg', target: 'modules/watch/android/src/main/res/drawable-nodpi/watch_tile_preview.png', pixels: 400 },
];

function robotoFace(weight: number): string {
  const font = readFileSync(path.join(root, `node_modules/@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`), 'base64');
  return `@font-face { font-family: Roboto; font-weight: ${weight}; src: url(data:font/woff2;base64,${font}) }`;
}

async function drawPictures(): Promise<void> {
  const baseCss = `${robotoFace(400)} ${robotoFace(700)} body { margin: 0 } svg { display: block }`;
  const browser = await launchBrowser();
  try {
    for (const { source, target, pixels, css = '' } of pictures) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(`<style>${baseCss} ${css}</style>${readFileSync(path.join(root, source), 'utf8')}`);
      await page.evaluate('document.fonts.ready');
      mkdirSync(path.dirname(path.join(root, target)), { recursive: true });
      await page.screenshot({ path: path.join(root, target), omitBackground: true });
      console.log(target);
    }
  } finally {
    await browser.close();
  }
}

void drawPictures();
