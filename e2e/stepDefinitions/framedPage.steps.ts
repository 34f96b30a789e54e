/** The preview page around the watch. */
import { Given, Then, When } from '@cucumber/cucumber';
import type { Wearer } from '../support/wearer';

Given('the framed preview', function(this: Wearer) {
  this.beforeStart.address.delete('bare');
  this.viewport = { width: 1280, height: 800 };
});

When('I put {text} in the speech box', async function(this: Wearer, text) {
  await (await this.page()).getByLabel('the wearer says').fill(text);
});

When('I have the speech end in {text}', async function(this: Wearer, ending) {
  await (await this.page()).getByLabel('Then comes').selectOption({ label: ending });
});

When('I set {text} to {text}', async function(this: Wearer, group, option) {
  await (await this.page()).getByRole('group', { name: group, exact: true }).getByRole('button', { name: option, exact: true }).click();
});

When('I press the button {text}', async function(this: Wearer, name) {
  await (await this.page()).getByRole('button', { name, exact: true }).click();
});

When('I roll the mouse wheel over the watch', async function(this: Wearer) {
  const page = await this.page();
  await page.getByRole('main').hover();
  await page.mouse.wheel(0, 170);
});

When('I tap the {surface}', async function(this: Wearer, surface) {
  await (await this.find(surface)).first().click();
});

Then('the {surface} shows {text}', function(this: Wearer, surface, text) {
  return this.seesTexts(surface, [text]);
});

Then('the watch shows its face', async function(this: Wearer) {
  await (await this.find('home-face')).waitFor();
});

Then('the watch screen is {int} dp wide', async function(this: Wearer, width) {
  const glass = (await this.page()).getByRole('main');
  await this.sees(() => glass.evaluate((element: HTMLElement) => element.offsetWidth), width);
});
