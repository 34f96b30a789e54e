import { createStore, type StoreApi } from 'zustand/vanilla';
import { fitText } from '../../notes/text';
import { device } from '../../services/DeviceService';
import { dictation } from '../../services/DictationService';
import { newNoteId } from '../../services/NoteStoreService';
import { keepDraft } from '../../store/drafts';
import { changeSettings, useNotesStore } from '../../store/notes';
import { textWith } from '../capture';
import { type DictationEvent, type DictationState, hasEnded, holdsMicrophone, startingState, step, wordsLeftBehind, wordsOf } from './machine';
import { prepareToListen } from './prepare';

const finalResultWaitMs = 2000;

export interface DictationSession {
  /** The note that the words are added to, or that they become. */
  readonly noteId: string;
  readonly state: StoreApi<DictationState>;
  readonly send: (event: DictationEvent) => void;
}

/** Runs the state machine against the recogniser, and keeps what is heard as a draft all along. `onEnd` is called once. */
export function runDictation(noteId: string, onEnd: (outcome: DictationState) => void): DictationSession {
  const state = createStore<DictationState>(() => ({ ...startingState, locale: useNotesStore.getState().settings.dictationLocale }));
  let doneTimer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    dictation.onResult((result) => {
      send({ type: 'result', result });
    }),
    device.onForegroundChange((foreground) => {
      if (!foreground) send({ type: 'hidden' });
    }),
  ];

  async function prepare(attempt: DictationState): Promise<void> {
    const event = await prepareToListen();
    if (state.getState() === attempt) send(event);
    if (!useNotesStore.getState().settings.micPromptShown) await changeSettings({ micPromptShown: true });
  }

  function arriveAt(next: DictationState): void {
    clearTimeout(doneTimer);
    if (hasEnded(next)) {
      for (const unsubscribe of subscriptions) unsubscribe();
      onEnd(next);
    } else if (next.phase === 'starting') {
      void prepare(next);
    } else if (next.phase === 'listening') {
      dictation.start(next.locale, next.online);
    } else if (next.phase === 'finishing') {
      doneTimer = setTimeout(send, finalResultWaitMs, { type: 'doneTimedOut' });
      dictation.stop();
    } else if (next.phase === 'systemScreen') {
      void dictation.promptSystemScreen(next.locale).then((answer) => {
        send({ type: 'systemAnswer', answer });
      });
    }
  }

  function send(event: DictationEvent): void {
    const before = state.getState();
    const next = step(before, event);
    if (next === before) return;
    state.setState(next, true);
    if (holdsMicrophone(before) && !holdsMicrophone(next)) dictation.cancel();
    if (wordsOf(next) !== wordsOf(before)) keepDraft(noteId, textWith(noteId, wordsOf(next)).text);
    // Nobody has said to discard them, so they become a draft of their own.
    const leftBehind = wordsLeftBehind(before, event, next);
    if (leftBehind !== '') keepDraft(newNoteId(), fitText(leftBehind).text);
    if (next.phase !== before.phase) arriveAt(next);
  }

  arriveAt(state.getState());
  return { noteId, state, send };
}
