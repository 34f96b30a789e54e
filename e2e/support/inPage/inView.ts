import { liesInside, type Shape, shapeOf, theCircle } from './shapes';
import { fontSizeOf, linesOf, paragraphOf, wordsIn } from './textLines';

/** The nearest element, from `element` outward and short of `limit`, that hides some of `shape`. */
export function hiderOf(shape: Shape, element: HTMLElement | null, limit?: Element): HTMLElement | undefined {
  if (!element || element === limit) return undefined;
  const hides = getComputedStyle(element).overflowX !== 'visible' && !liesInside(shape, shapeOf(element));
  return hides ? element : hiderOf(shape, element.parentElement, limit);
}

const shows = (shape: Shape, element: HTMLElement) => liesInside(shape, theCircle()) && !hiderOf(shape, element);

/** Whether all of an element's text, or one word of it, can be read without scrolling. */
export function isInView(element: HTMLElement, only?: string): boolean {
  const paragraph = paragraphOf(element);
  const inset = fontSizeOf(paragraph) * 0.1;
  const boxes = wordsIn(element).filter(({ word }) => word === (only ?? word)).flatMap((word) => word.boxes);
  return boxes.length > 0 && boxes.every(({ left, right, top, bottom }) => shows({ left, right, top: top + inset, bottom: bottom - inset, radius: 0 }, paragraph));
}

export function isTextEndInView(paragraph: HTMLElement): boolean {
  const last = linesOf(paragraph).at(-1);
  return last !== undefined && shows(last, paragraph);
}
