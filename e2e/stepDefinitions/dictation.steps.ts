/** The microphone, the recogniser and its languages. */
import { Given, Then, When } from '@cucumber/cucumber';
import assert from 'node:assert/strict';
import { say, seeListening, seeScreen, tap } from '../support/actions';
import { controls, screens } from '../support/names';
import type { Wearer } from '../support/wearer';

const languages = 'af ar bg ca cs da de el en es fi fr he hi it ja ko nl pt sv'.split(' ');
const hundredTags = languages.flatMap((language) => ['BE', 'CA', 'CH', 'US', 'ZA'].map((region) => `${language}-${region}`));

/** The app asks for the watch's language by giving none. */
const localeOf = (name: string) => name === 'the watch language' ? null : name;

async function languageRows(wearer: Wearer) {
  return (await wearer.find(screens['language picker'])).locator('[role="radio"]:not([data-testid="language-follow"])');
}

Given('I will refuse the microphone', function(this: Wearer) {
  return this.watch('answerMicrophone', false);
});

Given('the microphone is taken away in the system settings', function(this: Wearer) {
  return this.watch('revokeMicrophone');
});

Given('I have chosen the language {text}', function(this: Wearer, tag) {
  this.beforeStart.belongings.settings.dictationLocale = tag;
});

Given('I have allowed the watch speech service', function(this: Wearer) {
  this.beforeStart.belongings.settings.speechServiceAllowed = true;
});

Given('the speech service lists {texts}', function(this: Wearer, tags) {
  return this.watch('setSpeechLocales', tags);
});

Given('the speech service lists no languages', function(this: Wearer) {
  return this.watch('setSpeechLocales', []);
});

Given('the speech service lists 100 languages', function(this: Wearer) {
  return this.watch('setSpeechLocales', hundredTags);
});

When('I dictate the note {text}', async function(this: Wearer, text) {
  await tap(this, controls.VOICE);
  await say(this, text);
});

When('I say {text}', function(this: Wearer, text) {
  return say(this, text);
});

When('the watch has heard {text} so far', async function(this: Wearer, text) {
  await seeListening(this);
  await this.watch('hear', { status: 'partial', text, errorCode: null });
});

When('the recogniser fails with {word}', async function(this: Wearer, errorCode) {
  await seeListening(this);
  await this.watch('hear', { status: 'error', text: '', errorCode });
});

When('a late final result {text} arrives', function(this: Wearer, text) {
  return this.watch('hear', { status: 'final', text, errorCode: null });
});

When('a late error arrives', function(this: Wearer) {
  return this.watch('hear', { status: 'error', text: '', errorCode: 'network' });
});

When('I say {text} to the system speech screen', async function(this: Wearer, text) {
  await seeScreen(this, screens['system speech screen']);
  await this.watch('answerSystemVoice', text);
});

When('I choose the language {text}', function(this: Wearer, tag) {
  return tap(this, [`language-${tag}`]);
});

Then('the watch is listening', async function(this: Wearer) {
  await seeListening(this);
  await seeScreen(this, screens['dictation screen']);
});

Then('the watch is not listening', function(this: Wearer) {
  return this.sees(async () => (await this.watchLog()).listening, false);
});

Then('the listening indicator moves', async function(this: Wearer) {
  const indicator = await this.find('listening-indicator');
  const look = () => indicator.evaluate((element) => getComputedStyle(element).transform);
  const first = await look();
  await this.eventually(async () => {
    assert.notEqual(await look(), first);
  });
});

Then('listening was started {times}', function(this: Wearer, count) {
  return this.sees(async () => (await this.watchLog()).dictationStarts.length, count);
});

Then(/^the watch is listening in "?(the watch language|[\w-]+)"?$/, async function(this: Wearer, name) {
  await seeListening(this);
  assert.equal((await this.watchLog()).dictationStarts.at(-1), localeOf(name));
});

Then('the system speech screen was opened in {text}', function(this: Wearer, tag) {
  return this.sees(async () => (await this.watchLog()).systemVoiceStarts, [tag]);
});

Then('the system speech screen was never opened', function(this: Wearer) {
  return this.sees(async () => (await this.watchLog()).systemVoiceStarts, []);
});

Then('the transcript reads {text}', function(this: Wearer, text) {
  return this.seesTexts('transcript', [text]);
});

Then('the transcript ends with {text}, in view', async function(this: Wearer, words) {
  const transcript = await this.find('transcript');
  await this.sees(async () => (await transcript.textContent())!.slice(-words.length), words);
  assert.ok(await transcript.evaluate((element: HTMLElement) => window.probe.isTextEndInView(element)));
});

Then('the languages on offer are {texts}', async function(this: Wearer, names) {
  const rows = await languageRows(this);
  await this.sees(() => rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)), names);
});

Then('the first language is {text}, and it alone is marked', async function(this: Wearer, tag) {
  const marked = (await this.find(screens['language picker'])).locator('[aria-checked="true"]');
  await this.sees(async () => (await languageRows(this)).first().getAttribute('data-testid'), `language-${tag}`);
  assert.equal(await marked.getAttribute('data-testid'), `language-${tag}`);
});

Then('the language {text} is on offer', async function(this: Wearer, tag) {
  await (await this.find(`language-${tag}`)).waitFor();
});

Then('the crown leads past all 100 languages', async function(this: Wearer) {
  const rows = await languageRows(this);
  const passed = new Set();
  await this.sees(async () => {
    for (const id of await rows.evaluateAll((elements) => elements.map(({ dataset }) => dataset.testid))) passed.add(id);
    const lastMounted = (await rows.last().boundingBox())!;
    await this.watch('turnCrown', Math.round(lastMounted.y));
    return passed.size;
  }, hundredTags.length);
});
