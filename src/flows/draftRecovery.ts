import { navigationRoot, openPage } from '../navigation';
import type { Routes } from '../navigation/routes';
import type { Unsubscribe } from '../services/signal';
import { useDraftsStore } from '../store/drafts';
import { findNote } from '../store/notes';

const postponed = new Set<string>();

/** Brings unsaved words back in the editor: any draft over the list, and a note's own draft over that note. */
export function offerDraft(): void {
  const route = navigationRoot.isReady() ? navigationRoot.getCurrentRoute() : undefined;
  const waiting = useDraftsStore.getState().drafts.filter(({ id }) => !postponed.has(id));
  if (route?.name === 'Detail') {
    const { id } = route.params as Routes['Detail'];
    if (waiting.some((draft) => draft.id === id)) openPage('Edit', { id });
  } else if (route?.name === 'List' && waiting[0]) {
    const { id } = waiting[0];
    if (findNote(id)) openPage('Detail', { id });
    openPage('Edit', { id });
  }
}

/** Offers drafts now and whenever they change. */
export function startOfferingDrafts(): Unsubscribe {
  postponed.clear();
  offerDraft();
  return useDraftsStore.subscribe(offerDraft);
}

/** For an editor that cannot be drawn: its draft waits for the next start, or the list would lead straight back to the fault. */
export function postponeDraft(id: string): void {
  postponed.add(id);
}
