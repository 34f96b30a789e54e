import { folder, resetWatch, setForeground } from '../../__tests__/support/fakeWatch';

import { note } from '../../__tests__/support/samples';
import { keepDraft, pickUpDrafts, useDraftsStore, writeDrafts } from '../drafts';
import { deleteNote, loadNotes, saveText } from '../notes';

const drafts = () => useDraftsStore.getState().drafts.map(({ text }) => text);
async function restart() {
  folder.revive();
  await loadNotes();
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetWatch([note('a', 'Milk')]);
  await loadNotes();
});

test('a burst of typing is one write, a moment later', async () => {
  folder.steps.length = 0;
  for (const text of ['Milk,', 'Milk, e', 'Milk, eggs']) keepDraft('a', text);
  await jest.advanceTimersByTimeAsync(250);
  await restart();
  expect([drafts(), folder.steps]).toEqual([['Milk, eggs'], ['write', 'replace']]);
});

test('in the background, where timers stop, it is written at once', async () => {
  setForeground(false);
  keepDraft('a', 'Milk, eggs');
  await jest.advanceTimersByTimeAsync(0);
  expect(folder.files.get('draft-a.json')).toContain('Milk, eggs');
});

test('each failed capture has a draft of its own, written once the disk has room', async () => {
  folder.full = true;
  expect([await saveText('x', 'First'), await saveText('y', 'Second')]).toEqual([false, false]);
  await writeDrafts();
  folder.full = false;
  await writeDrafts();
  await restart();
  expect(drafts()).toEqual(['First', 'Second']);
});

test.each(['a', 'new'])('a kill between saving note %j and removing its draft brings back no older words', async (id) => {
  keepDraft(id, 'Older words');
  await writeDrafts();
  folder.strike('kill', 2);
  expect(await saveText(id, 'Newer words')).toBe(true);
  expect(folder.files.has(`draft-${id}.json`)).toBe(true);
  await restart();
  expect([drafts(), [...folder.files.keys()]]).toEqual([[], ['notes.json']]);
});

test('a failed delete keeps the note and its draft', async () => {
  keepDraft('a', 'Milk, eggs');
  folder.full = true;
  expect([await deleteNote('a'), drafts()]).toEqual([false, ['Milk, eggs']]);
});

test('text that the Kotlin module caught is picked up beside drafts not yet written', async () => {
  folder.full = true;
  keepDraft('a', 'Unwritten');
  folder.files.set('draft-caught.json', '{"text":"Caught","base":null}').set('draft-torn.json', '{"te');
  await pickUpDrafts();
  expect(drafts()).toEqual(['Unwritten', 'Caught']);
});
