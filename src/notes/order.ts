import type { Note } from './types';

/** Pinned first, then latest change first. The last two keys only make ties fall the same way every time. */
export function compareNotes(a: Note, b: Note): number {
  if (a.pinned !== b.pinned) return a.pinned ? -1 : 1;
  return b.updatedAt - a.updatedAt || b.createdAt - a.createdAt || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** The first of `count` positions at which `reached` holds, given that it holds from there on. */
export function firstWhere(count: number, reached: (position: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (reached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Where `note` stands, or would stand, in notes that are in list order. */
export function positionOf(ordered: readonly Note[], note: Note): number {
  return firstWhere(ordered.length, (position) => compareNotes(ordered[position]!, note) >= 0);
}

/** A new list, still in order, without `leaving` and with `arriving`. */
export function reorder(ordered: readonly Note[], leaving: Note | undefined, arriving: Note | undefined): Note[] {
  const next = ordered.slice();
  if (leaving) next.splice(positionOf(next, leaving), 1);
  if (arriving) next.splice(positionOf(next, arriving), 0, arriving);
  return next;
}

/** The note pinned last or, with none pinned, the one changed last. */
export function featuredNote(ordered: readonly Note[]): Note | undefined {
  let featured = ordered[0];
  for (const note of ordered) {
    if (!note.pinned) break;
    if ((note.pinnedAt ?? 0) > (featured?.pinnedAt ?? 0)) featured = note;
  }
  return featured;
}
