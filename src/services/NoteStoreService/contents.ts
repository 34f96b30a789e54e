import { compareNotes } from '../../notes/order';
import { snapshotOf } from '../../notes/snapshot';
import { defaultSettings, type Note, type Settings } from '../../notes/types';
import type { StoreContents } from './types';

/** Sorts `notes` in place. The snapshot is always worked out afresh, so a stale stored one cannot reach the watch face. */
export function contentsOf(notes: Note[] = [], settings: Settings = defaultSettings): StoreContents {
  notes.sort(compareNotes);
  return { notes, settings, snapshot: snapshotOf(notes) };
}
