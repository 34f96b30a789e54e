import { countCodePoints, cutTo } from './characters';
import type { FittedText, Span } from './types';

export const noteLimit = 2000;
export const noteLimitWarning = 1900;
const titleLimit = 60;

/** Anything but blank space and the marks that draw nothing. */
const visible = /[^\s\u0085\u00AD\u200B-\u200F\u2060]/;

export function isBlank(text: string): boolean {
  return !visible.test(text);
}

export function unifyLineEnds(text: string): string {
  return text.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n');
}

export function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Text as it is stored: `\n` line ends, no outer blank space, within `limit` code points. Blank input gives ''. */
export function fitText(input: string, limit: number = noteLimit): FittedText {
  // No code point of the result comes from more than two units of input, so the rest of a huge paste is never copied.
  const start = Math.max(0, input.search(/\S/));
  const nonBlank = /\S/g;
  nonBlank.lastIndex = start + (limit + 1) * 2;
  const window = input.slice(start, nonBlank.lastIndex);
  const head = unifyLineEnds(nonBlank.test(input) ? window : window.trimEnd());
  const kept = cutTo(head, limit);
  return { text: isBlank(kept) ? '' : kept.trim(), cut: kept.length < head.length && !isBlank(input) };
}

/** Where the first non-blank line lies. */
export function firstLineOf(text: string): Span {
  const firstVisible = Math.max(0, text.search(visible));
  const lineEnd = text.slice(firstVisible).search(/[\r\n]/);
  return { start: text.lastIndexOf('\n', firstVisible) + 1, end: lineEnd < 0 ? text.length : firstVisible + lineEnd };
}

export function titleOf(text: string): string {
  const { start, end } = firstLineOf(text);
  return cutTo(text.slice(start, end).trim(), titleLimit).trimEnd() || '…';
}

function roomAfter(text: string): number {
  return Math.max(0, noteLimit - countCodePoints(text) - 1);
}

/** Whether a separator and at least one more character fit. */
export function canAppendTo(text: string): boolean {
  return roomAfter(text) > 0;
}

function extend(text: string, separator: string, addition: string): FittedText {
  if (text === '') return fitText(addition);
  const fitted = fitText(addition, roomAfter(text));
  return { text: fitted.text === '' ? text : text + separator + fitted.text, cut: fitted.cut };
}

/** A note of several lines is a list and gains a line; any other gains a space and the words. */
export function appendWords(text: string, words: string): FittedText {
  return extend(text, text.includes('\n') ? '\n' : ' ', words);
}

export function appendLine(text: string, line: string): FittedText {
  return extend(text.trimEnd(), '\n', line);
}
