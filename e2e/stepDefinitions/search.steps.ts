import { Then, When } from '@cucumber/cucumber';
import { answerTextInput, seeScreen, tap } from '../support/actions';
import { controls, screens } from '../support/names';
import type { Wearer } from '../support/wearer';

When('I search for {text}', async function(this: Wearer, query) {
  await tap(this, [...controls.Search, ...controls.Query]);
  await answerTextInput(this, query);
  await seeScreen(this, screens.results);
});

When('I type {text} into the search field', async function(this: Wearer, query) {
  await (await this.find('query-input')).pressSequentially(query);
});

Then('the results are {texts}', async function(this: Wearer, titles) {
  await seeScreen(this, screens.results);
  await this.seesTexts('note-title', titles);
});

Then('nothing is found', async function(this: Wearer) {
  await this.seesTexts('match-count', ['No matches']);
  await this.seesTexts('note-title', []);
});

Then('the highlight is on {texts}', function(this: Wearer, texts) {
  return this.seesTexts('match-highlight', texts);
});

Then('the highlight is in view', async function(this: Wearer) {
  const highlight = await this.find('match-highlight');
  await this.sees(() => highlight.evaluate((element: HTMLElement) => window.probe.isInView(element)), true);
});
