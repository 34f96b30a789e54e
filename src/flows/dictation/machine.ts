import { queryKeyOf } from '../../notes/searchKey';
import { isBlank } from '../../notes/text';
import type { DictationResult, SpeechErrorCode } from '../../services/DictationService/types';
import type { SystemScreenAnswer } from '../../services/TextInputService/types';

/** `stopped`: the wearer broke off after words were heard. */
export type Problem = SpeechErrorCode | 'stopped';

/** The last three are outcomes, and final: `left` keeps the words as a draft, `discarded` does not. */
export type Phase = 'starting' | 'listening' | 'finishing' | 'systemScreen' | 'paused' | 'failed' | 'saving' | 'left' | 'discarded';

export interface DictationState {
  readonly phase: Phase;
  /** The latest words of this attempt. */
  readonly heard: string;
  /** The words of a failed attempt, which stay on offer until new ones are heard. */
  readonly earlier: string;
  readonly problem: Problem | null;
  /** The language in use; null is the watch's. */
  readonly locale: string | null;
  /** Whether the wearer allows routes that may send speech online. */
  readonly online: boolean;
}

export type DictationEvent =
  | { type: 'ready'; locale: string | null; online: boolean }
  | { type: 'result'; result: DictationResult }
  | { type: 'systemAnswer'; answer: SystemScreenAnswer }
  | { type: 'denied' | 'done' | 'doneTimedOut' | 'cancel' | 'back' | 'hidden' | 'leave' | 'pause' | 'resume' | 'keep' | 'retry' };

export const startingState: DictationState = { phase: 'starting', heard: '', earlier: '', problem: null, locale: null, online: false };

export const wordsOf = ({ heard, earlier }: DictationState): string => heard || earlier;
export const holdsMicrophone = ({ phase }: DictationState): boolean => phase === 'listening' || phase === 'finishing';
export const hasEnded = ({ phase }: DictationState): boolean => phase === 'saving' || phase === 'left' || phase === 'discarded';

function unrepeatedWordsOf({ heard, earlier }: DictationState): string {
  return heard === '' || earlier === '' || queryKeyOf(heard).includes(queryKeyOf(earlier)) ? '' : earlier;
}

/** Words of a failed attempt that this step lets go of, although the attempt after it did not say them again. */
export function wordsLeftBehind(before: DictationState, event: DictationEvent, next: DictationState): string {
  if (next.phase === 'saving' || next.phase === 'left') return unrepeatedWordsOf(next);
  return event.type === 'retry' ? unrepeatedWordsOf(before) : '';
}

const enter = (state: DictationState, phase: Phase): DictationState => ({ ...state, phase });
const fail = (state: DictationState, problem: Problem): DictationState => ({ ...state, phase: 'failed', problem });
const hearing = (state: DictationState, text: string): DictationState => isBlank(text) ? state : { ...state, heard: text };
const conclude = (state: DictationState): DictationState => state.heard === '' ? fail(state, 'no_match') : enter(state, 'saving');
/** After Done the wearer has asked for these words to be saved, however the listening then ends. */
const isOwedSave = ({ phase, heard }: DictationState): boolean => phase === 'finishing' && heard !== '';

function afterResult(state: DictationState, { status, text, errorCode }: DictationResult): DictationState {
  if (status === 'partial') return hearing(state, text);
  if (status === 'final') return conclude(hearing(state, text));
  if (isOwedSave(state)) return conclude(state);
  const goesOn = errorCode === 'no_recogniser' && state.online && state.phase === 'listening' && state.heard === '';
  return goesOn ? enter(state, 'systemScreen') : fail(state, errorCode ?? 'failed');
}

function afterSystemScreen(state: DictationState, answer: SystemScreenAnswer): DictationState {
  if (answer.status === 'text') return conclude(hearing(state, answer.text));
  if (answer.status === 'unavailable') return fail(state, 'no_recogniser');
  return wordsOf(state) === '' ? enter(state, 'discarded') : fail(state, 'stopped');
}

/** One dictation, from the tap to its one outcome. An event that means nothing in the current phase changes nothing. */
export function step(state: DictationState, event: DictationEvent): DictationState {
  if (hasEnded(state)) return state;
  const { phase } = state;
  // Once asked for, the system screen opens whatever is tapped meanwhile, and its answer must be heard.
  if (phase === 'systemScreen' && event.type !== 'leave') return event.type === 'systemAnswer' ? afterSystemScreen(state, event.answer) : state;
  const hasWords = wordsOf(state) !== '';
  switch (event.type) {
    case 'ready':
      return phase === 'starting' ? { ...state, phase: 'listening', locale: event.locale, online: event.online } : state;
    case 'denied':
      return phase === 'starting' ? fail(state, 'permission') : state;
    case 'result':
      return holdsMicrophone(state) ? afterResult(state, event.result) : state;
    case 'systemAnswer':
      return state;
    case 'done':
      return phase === 'listening' ? enter(state, 'finishing') : state;
    case 'doneTimedOut':
      return phase === 'finishing' ? conclude(state) : state;
    case 'keep':
      return phase === 'failed' && hasWords ? enter(state, 'saving') : state;
    case 'retry':
      return phase === 'failed' ? { ...state, phase: 'starting', heard: '', earlier: wordsOf(state), problem: null } : state;
    case 'pause':
      return enter(state, 'paused');
    case 'resume':
      if (phase !== 'paused') return state;
      return hasWords ? fail(state, 'stopped') : enter(state, 'starting');
    case 'cancel':
      return enter(state, 'discarded');
    case 'back':
      return hasWords && phase !== 'failed' && !isOwedSave(state) ? fail(state, 'stopped') : step(state, { type: 'leave' });
    case 'hidden':
      // The permission prompt, the system's settings and its keyboard hide the app too, and interrupt nothing.
      return holdsMicrophone(state) || (phase === 'failed' && hasWords) ? step(state, { type: 'leave' }) : state;
    case 'leave':
      return enter(state, isOwedSave(state) ? 'saving' : 'left');
  }
}
