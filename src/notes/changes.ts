import { featuredNote } from './order';
import type { Note } from './types';

export function newNote(id: string, text: string, now: number): Note {
  return { id, text, pinned: false, colour: 'none', createdAt: now, updatedAt: now, pinnedAt: null };
}

/** The same note if the text is the same. Otherwise `updatedAt` always differs, which is how a spent draft is told from a live one. */
export function withText(note: Note, text: string, now: number): Note {
  return text === note.text ? note : { ...note, text, updatedAt: now === note.updatedAt ? now + 1 : now };
}

/** A fresh pin is the latest one even if the clock was set back. */
export function withPin(note: Note, pinned: boolean, ordered: readonly Note[], now: number): Note {
  if (pinned === note.pinned) return note;
  return { ...note, pinned, pinnedAt: pinned ? Math.max(now, (featuredNote(ordered)?.pinnedAt ?? 0) + 1) : null };
}
