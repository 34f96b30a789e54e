export function topScreen(): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>('[data-testid$="-screen"]:not([aria-hidden="true"] *)')].at(-1);
}

export function scrollerOf(screen: Element): HTMLElement | undefined {
  return [...screen.querySelectorAll('div')].find((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY));
}
