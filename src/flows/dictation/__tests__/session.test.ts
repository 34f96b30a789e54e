import { folder, native, resetWatch, setForeground, speak, storedNotes } from '../../../__tests__/support/fakeWatch';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import fc from 'fast-check';
import { note } from '../../../__tests__/support/samples';
import { useDraftsStore } from '../../../store/drafts';
import { loadNotes } from '../../../store/notes';
import { captureByVoice, leaveDictation, useDictationStore } from '..';

jest.mock('../../../navigation');

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const texts = () => storedNotes().map(({ text }) => text);
const drafts = () => useDraftsStore.getState().drafts.map(({ text }) => text);
const lastCallOf = (mock) => mock.mock.invocationCallOrder.at(-1) ?? 0;
const microphoneIsHeld = () => lastCallOf(native.startListening) > lastCallOf(native.cancelListening);

async function begin({ notes, settings, into, prepare } = {}) {
  resetWatch(notes, { micPromptShown: true, ...settings });
  prepare?.();
  await loadNotes();
  captureByVoice(into);
  await wait();
  return useDictationStore.getState().session;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  leaveDictation();
  await wait();
});

test("by default only the on-device recogniser listens, in the watch's language, with the screen awake", async () => {
  await begin();
  expect(native.startListening.mock.calls).toEqual([[expect.any(Number), 'de-DE', true]]);
  expect([activateKeepAwakeAsync.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([1, 0]);
  speak('final', 'buy oat milk');
  await wait();
  expect([texts(), drafts(), deactivateKeepAwake.mock.calls.length]).toEqual([['buy oat milk'], [], 1]);
});

test('a service that never gets ready is no recogniser, but a silent wearer is not', async () => {
  const hung = await begin();
  await wait(5000);
  expect([hung.state.getState().problem, microphoneIsHeld()]).toEqual(['no_recogniser', false]);
  hung.send({ type: 'retry' });
  await wait();
  speak('ready');
  await wait(60_000);
  expect(hung.state.getState().phase).toBe('listening');
});

test('a late result of an earlier listening does not reach the next one', async () => {
  (await begin()).send({ type: 'cancel' });
  const [earlier] = native.startListening.mock.lastCall;
  await wait();
  captureByVoice();
  await wait();
  speak('final', 'stale', null, earlier);
  speak('final', 'fresh');
  await wait();
  expect(texts()).toEqual(['fresh']);
});

test('a grant that comes while the app is still behind the prompt waits for it to return', async () => {
  await begin({
    prepare: () =>
      native.requestMicrophone.mockImplementation(async () => {
        setForeground(false);
        return true;
      }),
  });
  expect(microphoneIsHeld()).toBe(false);
  setForeground(true);
  await wait();
  expect(microphoneIsHeld()).toBe(true);
});

test.each([['Done', 2000, () => {}], ['Done and an error', 0, () => speak('error', '', 'no_match')], ['Done and a dropped wrist', 0, () => setForeground(false)]])(
  '%s saves the last partial',
  async (_name, ms, then) => {
    const session = await begin();
    speak('partial', 'gate twelve');
    session.send({ type: 'done' });
    then();
    await wait(ms);
    expect(texts()).toEqual(['gate twelve']);
  },
);

test('words from a failed attempt stay on offer when the next one hears nothing', async () => {
  const session = await begin();
  speak('partial', 'call the vet');
  speak('error', '', 'network');
  session.send({ type: 'retry' });
  await wait();
  speak('final', ' ');
  await wait();
  expect([texts(), session.state.getState().problem]).toEqual([[], 'no_match']);
  session.send({ type: 'keep' });
  await wait();
  expect(texts()).toEqual(['call the vet']);
});

test.each([['Call the vet at nine', []], ['at nine', ['call the vet']]])('after Try again, %j leaves the drafts %j', async (said, expected) => {
  const session = await begin();
  speak('partial', 'call the vet');
  speak('error', '', 'network');
  session.send({ type: 'retry' });
  await wait();
  speak('final', said);
  await wait();
  expect([texts(), drafts()]).toEqual([[said], expected]);
});

test('with consent, a missing service leads on to the system screen, but never once words were heard', async () => {
  const prepare = () => native.promptSpeech.mockResolvedValue({ status: 'text', text: 'bonjour' });
  await begin({ settings: { speechServiceAllowed: true, dictationLocale: 'fr_fr' }, prepare });
  speak('error', '', 'no_recogniser');
  await wait();
  expect([native.startListening.mock.lastCall.slice(1), native.promptSpeech.mock.calls, texts()]).toEqual([['fr-FR', false], [['fr-FR']], ['bonjour']]);

  await begin({ settings: { speechServiceAllowed: true }, prepare });
  speak('partial', 'call');
  speak('error', '', 'no_recogniser');
  await wait();
  expect([native.promptSpeech.mock.calls, drafts()]).toEqual([[], ['call']]);
});

test.each(['back', 'pause', 'cancel'])("the system screen's answer is saved even after a stray %s as it opens", async (type) => {
  const prepare = () => native.promptSpeech.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 3000, { status: 'text', text: 'bonjour' })));
  const session = await begin({ settings: { speechServiceAllowed: true }, prepare });
  speak('error', '', 'no_recogniser');
  session.send({ type });
  await wait(3000);
  expect(texts()).toEqual(['bonjour']);
});

test('words heard before a visit to the language picker are still on offer after it, keyboard and all', async () => {
  const session = await begin();
  speak('partial', 'call the vet');
  session.send({ type: 'pause' });
  setForeground(false);
  setForeground(true);
  session.send({ type: 'resume' });
  expect(session.state.getState()).toMatchObject({ phase: 'failed', problem: 'stopped', heard: 'call the vet' });
});

test('a slow language list holds listening up for no more than a moment', async () => {
  const prepare = () => native.supportedLanguages.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000, [])));
  await begin({ settings: { dictationLocale: 'fr-FR' }, prepare });
  await wait(300);
  expect(native.startListening.mock.lastCall[1]).toBe('fr-FR');
  await wait(2000);
});

test('an append of which nothing fits changes nothing and leaves no draft', async () => {
  await begin({ notes: [note('a', 'a'.repeat(1998))], into: 'a' });
  speak('final', '👍🏽');
  await wait();
  expect([storedNotes(), drafts()]).toEqual([[note('a', 'a'.repeat(1998))], []]);
});

test('in any order of events: at most one change, none after Cancel, no words lost, nothing online unasked, and the microphone released', async () => {
  const words = fc.constantFrom('', ' ', 'buy', 'buy oat milk');
  const events = fc.array(
    fc.oneof(
      { weight: 3, arbitrary: fc.tuple(fc.constantFrom('partial', 'partial', 'final'), words) },
      fc.tuple(fc.constant('error'), fc.constantFrom('no_match', 'no_recogniser', 'language_unsupported', 'permission', 'busy', 'network', 'failed')),
      { weight: 3, arbitrary: fc.tuple(fc.constant('send'), fc.constantFrom('done', 'cancel', 'back', 'keep', 'retry', 'retry', 'pause', 'resume')) },
      fc.tuple(fc.constant('foreground'), fc.boolean()),
      { weight: 2, arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(0, 2000, 5000)) },
    ),
    { maxLength: 14, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(events, fc.boolean(), fc.boolean(), async (list, appending, online) => {
      const session = await begin({ notes: [note('a', 'Shopping')], into: appending ? 'a' : undefined, settings: { speechServiceAllowed: online } });
      native.refreshSurfaces.mockClear();
      let cancelled = false;
      let heard = '';
      let foreground = true;
      for (const [kind, value] of list) {
        const open = !['systemScreen', 'saving', 'left', 'discarded'].includes(session.state.getState().phase);
        if ((kind === 'partial' || kind === 'final') && microphoneIsHeld() && value.trim() !== '') heard = value;
        cancelled ||= open && value === 'cancel';
        if (kind === 'send') session.send({ type: value });
        else if (kind === 'foreground') setForeground(foreground = value);
        else if (kind === 'wait') await wait(value);
        else speak(kind, kind === 'error' ? '' : value, kind === 'error' ? value : null);
        if (!foreground) expect(microphoneIsHeld()).toBe(false);
      }
      leaveDictation();
      setForeground(true);
      await wait(10_000);

      const ownDrafts = useDraftsStore.getState().drafts.filter(({ id }) => id === session.noteId);
      const kept = [...texts().filter((text) => text !== 'Shopping'), ...ownDrafts.map(({ text }) => text)];
      expect(kept).toEqual(cancelled || heard === '' ? [] : [appending ? `Shopping ${heard}` : heard]);
      expect(native.refreshSurfaces.mock.calls.length).toBeLessThanOrEqual(cancelled ? 0 : 1);
      expect([...folder.files.keys()].filter((name) => name.startsWith('draft-'))).toHaveLength(drafts().length);
      expect(microphoneIsHeld()).toBe(false);
      if (!online) expect([native.promptSpeech.mock.calls, native.startListening.mock.calls.filter(([, , onDevice]) => !onDevice)]).toEqual([[], []]);
    }),
    { numRuns: 1000 },
  );
});
