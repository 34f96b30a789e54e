import { i18n } from '../i18n';
import { openPages } from '../navigation';
import type { Routes } from '../navigation/routes';
import { device } from '../services/DeviceService';
import { dictation } from '../services/DictationService';
import type { Unsubscribe } from '../services/signal';
import { pickUpDrafts, writeDrafts } from '../store/drafts';
import { useNotesStore } from '../store/notes';
import { leaveDictation, useDictationStore } from './dictation';
import { offerDraft, postponeDraft, startOfferingDrafts } from './draftRecovery';
import { followLaunchRequest } from './launchRequests';
import { lingeringMs, showNotice } from './notices';

/** What the app does outside any one page, from the moment its notes and pages are ready. */
export function startRunning(): Unsubscribe {
  // The request that started the app goes before any draft.
  void followLaunchRequest();
  const { status, notes, settings } = useNotesStore.getState();
  if (status === 'recovered') {
    showNotice(i18n.t('Notice.SetAside', { total: notes.length }), { durationMs: lingeringMs });
    useNotesStore.setState({ status: 'opened' });
  }
  // Asked early, so that the first VOICE tap need not wait to learn whether the language is still there.
  if (settings.dictationLocale !== null) void dictation.supportedLocales();
  const subscriptions = [
    device.onLaunchRequest(followLaunchRequest),
    // On a return, there may be text that the Kotlin module caught while the app's pages were gone.
    device.onForegroundChange((foreground) => void (foreground ? pickUpDrafts() : writeDrafts())),
    startOfferingDrafts(),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    leaveDictation();
  };
}

/** The open pages have changed. */
export function afterNavigating(): void {
  // A dictation that was paused by a crash ends with its page.
  if (useDictationStore.getState().session?.state.getState().phase === 'paused' && !openPages().includes('Dictation')) leaveDictation();
  offerDraft();
}

/** A page could not be drawn: the microphone is released and unsaved words reach the disk. */
export function afterCrash(route: { name: keyof Routes; params?: object }): void {
  if (route.name === 'Dictation') useDictationStore.getState().session?.send({ type: 'pause' });
  if (route.name === 'Edit') postponeDraft((route.params as Routes['Edit']).id);
  void writeDrafts();
}
