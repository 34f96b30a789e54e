import { scaleOf, type Shape, shapeOf } from './shapes';

/** A line's box reaches this far, in em, beyond the tallest and the deepest letter. */
const clearAbove = 0.17;
const clearBelow = 0.03;

export const fontSizeOf = (element: HTMLElement) => Number.parseFloat(getComputedStyle(element).fontSize) * scaleOf(element);

export function textNodesIn(root: Element): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes.filter((node) => node.data.trim() !== '' && !node.parentElement!.closest('[aria-hidden="true"], textarea'));
}

export function paragraphOf(element: HTMLElement): HTMLElement {
  return getComputedStyle(element).display === 'inline' ? paragraphOf(element.parentElement!) : element;
}

export const paragraphsIn = (root: Element) => [...new Set(textNodesIn(root).map((node) => paragraphOf(node.parentElement!)))];

/** Where each word is drawn: in several boxes if it is broken over lines. */
export function wordsIn(element: HTMLElement): Array<{ word: string; boxes: DOMRect[] }> {
  return textNodesIn(element).flatMap((node) =>
    [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, boxes: [...range.getClientRects()] };
    })
  );
}

export const isShortened = (paragraph: HTMLElement) =>
  getComputedStyle(paragraph).overflowX !== 'visible' && (paragraph.scrollWidth > paragraph.clientWidth || paragraph.scrollHeight > paragraph.clientHeight + 2);

/** The ink of each line that is drawn. */
export function linesOf(paragraph: HTMLElement): Shape[] {
  const size = fontSizeOf(paragraph);
  const lines: Shape[] = [];
  for (const { left, right, top, bottom } of wordsIn(paragraph).flatMap(({ boxes }) => boxes)) {
    const middle = (top + bottom) / 2;
    const line = lines.find((other) => other.top < middle && middle < other.bottom);
    if (line) Object.assign(line, { left: Math.min(line.left, left), right: Math.max(line.right, right) });
    else lines.push({ left, right, top: top + clearAbove * size, bottom: bottom - clearBelow * size, radius: 0 });
  }
  if (!isShortened(paragraph)) return lines;
  const box = shapeOf(paragraph);
  return lines.filter(({ top }) => top < box.bottom).map((line) => ({ ...line, left: Math.max(line.left, box.left), right: Math.min(line.right, box.right) }));
}

/** A browser does not tell where a field's words are, so each of its lines counts as full. */
export function fieldLinesOf(field: HTMLElement): Shape[] {
  const style = getComputedStyle(field);
  const [across, down, pitch] = [style.paddingLeft, style.paddingTop, style.lineHeight].map((value) => Number.parseFloat(value));
  const { left, right, top } = shapeOf(field);
  return Array.from({ length: Math.round((field.scrollHeight - down * 2) / pitch) }, (_line, index) => {
    const lineTop = top + down + index * pitch;
    return { left: left + across, right: right - across, top: lineTop, bottom: lineTop + pitch, radius: 0 };
  });
}
