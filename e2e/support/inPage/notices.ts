/** Notices come and go on a timer, so each is recorded as it appears. */
const recorded: string[] = [];
let showing = '';

new MutationObserver(() => {
  const notice = document.querySelector('[data-testid="notice"]');
  // Icons are private-use characters.
  const text = notice?.textContent?.replaceAll(/\p{Co}/gu, '').replaceAll(/\s/g, ' ') ?? '';
  if (text !== showing && text !== '') recorded.push(text);
  showing = text;
}).observe(document, { subtree: true, childList: true, characterData: true });

export const unacknowledgedNotices = () => recorded;

export function acknowledgeNotice(start: string) {
  const index = recorded.findIndex((text) => text.startsWith(start));
  if (index < 0) throw new Error(`No notice "${start}" among ${JSON.stringify(recorded)}`);
  recorded.splice(0, index + 1);
}
