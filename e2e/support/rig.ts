/** One worker's server, browser and tab. */
import { build } from 'esbuild';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { launchBrowser } from '../../scripts/browser';
import { type PreviewServer, servePreview } from '../../scripts/previewServer';

export const patienceMs = 10_000;

export interface Tab {
  page: Page;
  origin: string;
  /** Uncaught errors, and requests to anything but the local server. */
  incidents: string[];
}

let server: PreviewServer;
let browser: Browser;
let probeSource: string;
let spare: Tab | undefined;

export async function openRig() {
  const bundling = build({ entryPoints: [path.join(__dirname, 'inPage/index.ts')], bundle: true, write: false });
  [server, browser] = await Promise.all([servePreview(), launchBrowser()]);
  probeSource = (await bundling).outputFiles[0].text;
}

export async function closeRig() {
  await browser.close();
  server.close();
}

async function openTab(): Promise<Tab> {
  const context = await browser.newContext({ timezoneId: 'UTC' });
  context.setDefaultTimeout(patienceMs);
  await context.addInitScript(probeSource);
  const page = await context.newPage();
  const incidents: string[] = [];
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (origin !== server.origin && protocol !== 'data:') incidents.push(`Request to ${request.url()}`);
  });
  page.on('websocket', (socket) => incidents.push(`Socket to ${socket.url()}`));
  page.on('pageerror', (error) => incidents.push(`Uncaught ${error.stack ?? error.message}`));
  await page.goto(`${server.origin}/?bare=1`);
  return { page, origin: server.origin, incidents };
}

/** A tab with the preview loaded. Scenarios hand one on, since a new tab has to compile the whole app again. */
export async function takeTab(): Promise<Tab> {
  const tab = spare ?? await openTab();
  spare = undefined;
  return tab;
}

export async function returnTab(tab: Tab, reusable: boolean) {
  if (reusable) spare = tab;
  else await tab.page.context().close();
}
