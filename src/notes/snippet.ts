import { characterAt, cutTo } from './characters';
import { onOneLine } from './text';
import type { Span } from './types';

export interface Snippet {
  readonly before: string;
  readonly match: string;
  readonly after: string;
}

const ellipsisColumns = 2;

/** A generous guess at a text's width, in narrow Latin letters. */
function columnsOf(text: string): number {
  return text.length + text.replace(/[ !'-;a-ln-vx-z]/g, '').length;
}

/** A guess at how many lines `text` takes when wrapped at `columns`. */
export function linesOf(text: string, columns: number): number {
  return text.split('\n').reduce((lines, line) => lines + Math.max(1, Math.ceil(columnsOf(line) / columns)), 0);
}

/** As much of the end of `text` as fits in `columns`, from the start of a word where there is one. */
export function endOf(text: string, columns: number): string {
  let from = text.length;
  while (from > 0) {
    const earlier = characterAt(text, from - 1).start;
    if (columnsOf(text.slice(earlier)) > columns - (earlier === 0 ? 0 : ellipsisColumns)) break;
    from = earlier;
  }
  const end = onOneLine(text.slice(from));
  if (from === 0) return end;
  const startsOnWord = /\s/.test(text.charAt(from - 1));
  return `…${(startsOnWord ? end : end.slice(end.indexOf(' ') + 1)).trimStart()}`;
}

/** The match on one line `columns` wide, led by as many words of its own line as leave it in view. */
export function snippetOf(text: string, { start, end }: Span, columns: number): Snippet {
  const match = onOneLine(text.slice(start, end));
  return {
    before: endOf(text.slice(text.lastIndexOf('\n', start) + 1, start), columns - columnsOf(match) - ellipsisColumns),
    match,
    after: onOneLine(cutTo(text.slice(end), columns * 2)),
  };
}
