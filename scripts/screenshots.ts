/** Takes the store listing's round screenshots and the README's picture from the built preview (`npm run build:preview`). */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { Note } from '../src/notes/types';
import type {} from '../src/preview/watchControls';
import { launchBrowser } from './browser';
import { servePreview } from './previewServer';

const root = path.resolve(__dirname, '..');
const listingImages = path.join(root, 'metadata/en-US/images');
const pixels = 512;
const watchDp = 227;
const now = Date.UTC(2025, 5, 15, 10, 10);

function noteOf(text: string, minutesOld: number, colour: Note['colour'], pinned = false): Note {
  const time = now - minutesOld * 60_000;
  return { id: `note-${minutesOld}`, text, pinned, colour, createdAt: time, updatedAt: time, pinnedAt: pinned ? time : null };
}

const notes = [
  noteOf('Shopping\nOat milk\nEggs\nSourdough bread', 5, 'lime', true),
  noteOf('Gate B12\nBoards 14:05, seat 23A', 25, 'sky'),
  noteOf('Parked on level 3', 130, 'amber'),
  noteOf('Plumber\nAsk about the kitchen tap', 1500, 'none'),
  noteOf('Hardware\nTape, glue, two hinges', 4400, 'violet'),
];

async function tap(page: Page, testId: string): Promise<void> {
  await page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`).first().click();
}

async function turnCrown(page: Page, dp: number): Promise<void> {
  await page.evaluate((turn) => {
    window.watch.turnCrown(turn);
  }, dp);
}

/** Each starts from the list. */
const scenes: Record<string, (page: Page) => Promise<void>> = {
  '1-list': async () => {},
  '2-dictation': async (page) => {
    await tap(page, 'voice-button');
    await page.waitForFunction(() => window.watch.log.listening);
    await page.evaluate(() => {
      window.watch.hear({ status: 'partial', text: 'Water the tomatoes before the weekend', errorCode: null });
    });
  },
  '3-notes': (page) => turnCrown(page, 110),
  '4-note': (page) => page.getByText('Gate B12').click(),
  '5-search': async (page) => {
    await tap(page, 'search-button');
    await page.getByTestId('system-input').fill('tap');
    await tap(page, 'system-input-done');
  },
  '6-edit': async (page) => {
    await tap(page, 'note-row');
    await tap(page, 'edit-button');
  },
  '7-language': async (page) => {
    await tap(page, 'voice-button');
    await tap(page, 'dictation-language');
  },
};

async function openWithNotes(browser: Browser, address: string, width: number, height: number, deviceScaleFactor: number): Promise<Page> {
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor, timezoneId: 'UTC' });
  await page.clock.install({ time: now });
  await page.goto(address);
  await page.evaluate((file) => window.watch.setFiles({ 'notes.json': file }), JSON.stringify({ version: 1, notes }));
  await page.reload();
  await page.getByTestId('note-row').first().waitFor();
  return page;
}

/** Once fonts are in, and ripples and scrolling have ended. */
async function pictureOf(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(700);
  return page.screenshot();
}

async function saveAsDisc(browser: Browser, picture: Buffer, target: string): Promise<void> {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<body style="margin: 0"><img style="display: block; width: 100%; border-radius: 50%" src="data:image/png;base64,${picture.toString('base64')}">`);
  await page.screenshot({ path: target, omitBackground: true });
  await page.close();
  console.log(path.relative(root, target));
}

async function takeScreenshots(): Promise<void> {
  const [server, browser] = await Promise.all([servePreview(), launchBrowser()]);
  try {
    for (const [name, play] of Object.entries(scenes)) {
      const page = await openWithNotes(browser, `${server.origin}/?bare=1`, watchDp, watchDp, pixels / watchDp);
      await play(page);
      await saveAsDisc(browser, await pictureOf(page), path.join(listingImages, `wearScreenshots/${name}.png`));
      await page.close();
    }

    const iconPage = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await iconPage.setContent(`<style>body { margin: 0 } svg { display: block }</style>${readFileSync(path.join(root, 'assets/icon.svg'), 'utf8')}`);
    await saveAsDisc(browser, await iconPage.screenshot({ omitBackground: true }), path.join(listingImages, 'icon.png'));

    const framed = await openWithNotes(browser, server.origin, 1280, 800, 1);
    mkdirSync(path.join(root, 'docs/images'), { recursive: true });
    writeFileSync(path.join(root, 'docs/images/preview.png'), await pictureOf(framed));
    console.log('docs/images/preview.png');
  } finally {
    await browser.close();
    server.close();
  }
}

void takeScreenshots();
