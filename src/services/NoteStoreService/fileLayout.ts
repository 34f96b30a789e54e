/**
 * `notes.json` is JSON laid out with one note per line, so that a save can swap one line and leave the others as they are,
 * and so that a damaged file still gives up every line that is whole.
 */
import type { Note } from '../../notes/types';
import type { RowChange, StoreContents } from './types';

export const fileVersion = 1;
const opening = `{"version":${fileVersion},"settings":`;
const rowsOpen = ',"notes":[\n';
const rowBreak = ',\n';
const rowsClose = '\n]}';

export function parseOrUndefined(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function rowOf({ id, text, pinned, colour, createdAt, updatedAt, pinnedAt }: Note): string {
  return JSON.stringify({ id, text, pinned, colour, createdAt, updatedAt, pinnedAt });
}

/** The rows of `previous` other than that of `leaving`, as at most two stretches; undefined if it is not in this layout. */
function rowsToKeep(previous: string, leaving: Note | undefined): string[] | undefined {
  const start = previous.indexOf('\n') + 1;
  if (!previous.startsWith(opening) || !previous.endsWith(rowsOpen, start) || !previous.endsWith(rowsClose)) return undefined;
  const end = previous.length - rowsClose.length;
  if (!leaving) return [previous.slice(start, end)];

  const row = rowOf(leaving);
  const rowStart = previous.indexOf(row, start);
  const rowEnd = rowStart + row.length;
  const standsAlone = (rowStart === start || previous.endsWith(rowBreak, rowStart)) && (rowEnd === end || previous.startsWith(rowBreak, rowEnd));
  return standsAlone ? [previous.slice(start, Math.max(start, rowStart - rowBreak.length)), previous.slice(rowEnd + rowBreak.length, end)] : undefined;
}

/** The file's next text. Given its `previous` text, only the changed note is serialised. */
export function fileTextOf({ notes, settings, snapshot }: StoreContents, previous: string, { leaving, arriving }: RowChange): string {
  const kept = rowsToKeep(previous, leaving);
  const rows = kept ? [arriving ? rowOf(arriving) : '', ...kept].filter((stretch) => /\S/.test(stretch)) : notes.map(rowOf);
  const head = `${opening}${JSON.stringify(settings)},"snapshot":${JSON.stringify(snapshot)}${rowsOpen}`;
  return [head, ...rows.flatMap((stretch, index) => index === 0 ? [stretch] : [rowBreak, stretch]), rowsClose].join('');
}

/** What can still be read, line by line, from a file that does not parse as a whole. */
export function salvage(text: string): { head: unknown; rows: unknown[] } {
  const [first = '', ...others] = text.split('\n');
  return { head: parseOrUndefined(`${first}]}`), rows: others.map((line) => parseOrUndefined(line.replace(/,$/, ''))) };
}
