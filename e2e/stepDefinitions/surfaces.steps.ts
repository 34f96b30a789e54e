/** What the app sends to the complications and the tile. */
import { Then, When } from '@cucumber/cucumber';
import type { Wearer } from '../support/wearer';

const latestSnapshot = async (wearer: Wearer) => (await wearer.watchLog()).snapshots.at(-1);

When('the watch face refuses updates', async function(this: Wearer) {
  await this.catchUp();
  await this.watch('failRefresh', true);
});

When('the watch face takes updates again', async function(this: Wearer) {
  await this.catchUp();
  await this.watch('failRefresh', false);
});

Then('the complications and the tile show {text}', function(this: Wearer, title) {
  return this.sees(async () => (await latestSnapshot(this))?.title, title);
});

Then('their longer line is {text}', function(this: Wearer, line) {
  return this.sees(async () => (await latestSnapshot(this))?.line, line);
});

Then('their colour is {word}', function(this: Wearer, colour) {
  return this.sees(async () => (await latestSnapshot(this))?.colour, colour);
});
