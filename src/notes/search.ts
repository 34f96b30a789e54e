import { characterAt } from './characters';
import { firstWhere } from './order';
import { queryKeyOf, searchKeyOf } from './searchKey';
import type { Note, Span } from './types';

const keyByNote = new WeakMap<Note, string>();
const keysByList = new WeakMap<readonly Note[], string[]>();

function keyOf(note: Note): string {
  let key = keyByNote.get(note);
  if (key === undefined) keyByNote.set(note, key = searchKeyOf(note.text));
  return key;
}

/** Builds the keys that `notes` still lacks. Notes and lists never change in place, so a key lives exactly as long as its note. */
export function prepareSearch(notes: readonly Note[]): readonly string[] {
  let keys = keysByList.get(notes);
  if (!keys) keysByList.set(notes, keys = notes.map(keyOf));
  return keys;
}

/** The notes that hold `query`, in the order given; all of them for an empty query. */
export function searchNotes(notes: readonly Note[], query: string): readonly Note[] {
  const wanted = queryKeyOf(query);
  if (wanted === '') return notes;
  const keys = prepareSearch(notes);
  const found: Note[] = [];
  for (let index = 0; index < keys.length; index++) {
    if (keys[index]!.includes(wanted)) found.push(notes[index]!);
  }
  return found;
}

/** The whole characters of the note's own text that first match `query`. */
export function findMatch(note: Note, query: string): Span | undefined {
  const wanted = queryKeyOf(query);
  const keyStart = wanted === '' ? -1 : keyOf(note).indexOf(wanted);
  if (keyStart < 0) return undefined;
  const { text } = note;
  const sourceOf = (keyOffset: number): Span => characterAt(text, firstWhere(text.length, (offset) => searchKeyOf(text.slice(0, offset + 1)).length > keyOffset));
  return { start: sourceOf(keyStart).start, end: sourceOf(keyStart + wanted.length - 1).end };
}
