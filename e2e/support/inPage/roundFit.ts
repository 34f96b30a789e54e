import { type Part, partsOf } from './parts';
import { scrollerOf } from './screen';
import { nextFrame } from './waiting';

/** Rows take their size from scroll events, the last of which comes up to 100 ms late. A part is at fault once it has lain still for longer. */
const stillFrames = 10;
const mostFramesPerPart = 120;

const offCentre = ({ shape }: Part) => (shape.top + shape.bottom - innerHeight) / 2;

/**
 * What breaks the rules of a round screen in `root`. A part that scrolls passes if it keeps them anywhere,
 * and the crown brings each that has not yet as near the middle as it gets.
 */
export async function roundFitFaults(root: HTMLElement, fontScale: number): Promise<string[]> {
  const scroller = scrollerOf(root);
  const startedAt = scroller?.scrollTop ?? 0;
  const judged = new Map<HTMLElement, Set<string>>();
  const faults: string[] = [];

  function judge({ element, key, faults: found }: Part) {
    judged.set(element, (judged.get(element) ?? new Set<string>()).add(key));
    faults.push(...found);
  }

  function stillOpen(): Part[] {
    const parts = partsOf(root, scroller, fontScale).filter(({ element, key }) => !judged.get(element)?.has(key));
    const isOpen = (part: Part) => part.faults.length > 0 && scroller?.contains(part.element);
    for (const part of parts) if (!isOpen(part)) judge(part);
    return parts.filter(isOpen).sort((a, b) => a.shape.top - b.shape.top);
  }

  async function bringToMiddle(wanted: Part) {
    let part: Part | undefined = wanted;
    for (let frames = 0, still = 0; part && still < stillFrames && frames < mostFramesPerPart; frames += 1) {
      const before = offCentre(part);
      if (Math.abs(before) >= 1) window.watch.turnCrown(Math.round(before));
      await nextFrame();
      await nextFrame();
      part = stillOpen().find(({ element, key }) => element === wanted.element && key === wanted.key);
      still = part && Math.abs(offCentre(part) - before) < 0.1 ? still + 2 : 0;
    }
    if (part) judge(part);
  }

  for (let [next] = stillOpen(); next; [next] = stillOpen()) await bringToMiddle(next);
  if (scroller) window.watch.turnCrown(startedAt - scroller.scrollTop);
  return judged.size === 0 ? ['There is nothing on the screen'] : faults;
}
