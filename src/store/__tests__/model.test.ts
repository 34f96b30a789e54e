import { folder, native, resetWatch } from '../../__tests__/support/fakeWatch';

import fc from 'fast-check';
import { noteTexts } from '../../__tests__/support/samples';
import { saveWords } from '../../flows/capture';
import { noteColours } from '../../notes/types';
import { useDraftsStore, writeDrafts } from '../drafts';
import { setEditorText } from '../editor';
import { deleteNote, loadNotes, saveText, setColour, setPinned, useNotesStore } from '../notes';

const steps = fc.sample(
  fc.record({
    action: fc.constantFrom('create', 'edit', 'append', 'type', 'pin', 'colour', 'delete', 'restart'),
    pick: fc.nat(),
    text: noteTexts(12),
    colour: fc.constantFrom(...noteColours),
    trouble: fc.constantFrom('fail', 'kill', 'full', 'no refresh', ...Array(8).fill('none')),
    after: fc.nat(3),
  }),
  { numRuns: 10_000, unbiased: true },
);

const inListOrder = (notes) => [...notes.values()].sort((a, b) => Number(b.pinned) - Number(a.pinned) || b.updatedAt - a.updatedAt);
const spelledOut = (notes) => JSON.stringify(notes, ['id', 'text', 'pinned', 'colour', 'createdAt', 'updatedAt', 'pinnedAt']);
const featuredId = (notes) => (inListOrder(notes).filter(({ pinned }) => pinned).sort((a, b) => b.pinnedAt - a.pinnedAt)[0] ?? inListOrder(notes)[0])?.id ?? null;

/** The real action, and what the note should be once it has worked. */
function plan({ action, text, colour }, id, old, now) {
  const reading = (words) => words === old?.text ? old : { pinned: false, colour: 'none', createdAt: now, pinnedAt: null, ...old, id, text: words, updatedAt: now };
  if (!old || action === 'create' || action === 'edit') return [() => saveText(id, text), reading(text)];
  if (action === 'append') return [async () => await saveWords(id, text) !== 'failed', reading(old.text + (old.text.includes('\n') ? '\n' : ' ') + text)];
  if (action === 'pin') return [() => setPinned(id, !old.pinned), { ...old, pinned: !old.pinned, pinnedAt: old.pinned ? null : now }];
  if (action === 'colour') return [() => setColour(id, colour), { ...old, colour }];
  if (action === 'delete') return [() => deleteNote(id), undefined];
  return [async () => {
    setEditorText(id, text);
    await writeDrafts();
    return true;
  }, old];
}

test('10,000 random changes, failed writes and kills lose nothing saved and bring back nothing deleted', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  resetWatch();
  await loadNotes();
  const model = new Map();
  const deleted = new Set();
  const tally = { failed: 0, killed: 0 };
  let refreshing = true;
  let shown = null;
  native.refreshSurfaces.mockImplementation(async ({ noteId }) => {
    if (!refreshing) throw new Error('No refresh');
    shown = noteId;
  });

  for (const [index, step] of steps.entries()) {
    const now = (index + 1) * 1000;
    jest.setSystemTime(now);
    const id = model.size === 0 || (step.action === 'create' && model.size < 40) ? `note-${index}.` : [...model.keys()][step.pick % model.size];
    const old = model.get(id);
    const [act, next] = plan(step, id, old, now);
    if (step.trouble === 'fail' || step.trouble === 'kill') folder.strike(step.trouble, step.after);
    folder.full = step.trouble === 'full';
    refreshing = step.trouble !== 'no refresh';

    const confirmed = await act();
    await writeDrafts();
    if (confirmed && next) model.set(id, next);
    if (confirmed && !next && model.delete(id)) deleted.add(id);
    // Words that could not be saved are a draft.
    if (!confirmed && next && next.text !== old?.text) expect(useDraftsStore.getState().drafts).toContainEqual(expect.objectContaining({ id, text: next.text }));

    const restarts = folder.dead || step.action === 'restart';
    tally.failed += Number(!confirmed);
    tally.killed += Number(folder.dead);
    folder.revive();
    if (restarts) await loadNotes();

    const { notes, status } = useNotesStore.getState();
    expect(status).toBe('opened');
    expect(spelledOut(notes)).toBe(spelledOut(inListOrder(model)));
    const file = JSON.parse(folder.files.get('notes.json'));
    expect([file.notes.length, file.snapshot?.noteId ?? null]).toEqual([model.size, featuredId(model)]);
    if (refreshing && (restarts || (confirmed && JSON.stringify(next) !== JSON.stringify(old)))) expect(shown).toBe(featuredId(model));
    expect(useDraftsStore.getState().drafts.filter((draft) => deleted.has(draft.id))).toEqual([]);
    if (confirmed && !next) expect([...folder.files].filter((entry) => entry.join('').includes(id))).toEqual([]);

    // A wearer answers each unsaved new note sooner or later.
    for (const draft of useDraftsStore.getState().drafts) if (!model.has(draft.id) && step.after === 0) setEditorText(draft.id, '');
    await writeDrafts();
  }
  expect(Math.min(tally.failed, tally.killed, deleted.size)).toBeGreaterThan(300);
}, 120_000);
