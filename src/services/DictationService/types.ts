import type { LanguageNames, SpeechErrorCode, SystemScreenAnswer } from '../../../modules/watch/types';
import type { Unsubscribe } from '../signal';

export type { LanguageNames, SpeechErrorCode };

export interface DictationResult {
  status: 'final' | 'partial' | 'error';
  text: string;
  errorCode: SpeechErrorCode | null;
}

/** A null locale always means the watch's language. */
export interface Dictation {
  /** Prompts only if the microphone is not yet granted. */
  requestMicrophone(): Promise<boolean>;
  /** With `online`, the watch's default service, which may send audio away; without it, the on-device recogniser alone. */
  start(locale: string | null, online: boolean): void;
  /** Asks for the final result. */
  stop(): void;
  /** Releases the microphone. */
  cancel(): void;
  onResult(listener: (result: DictationResult) => void): Unsubscribe;
  /** The system's own speech screen, which may send audio away. */
  promptSystemScreen(locale: string | null): Promise<SystemScreenAnswer>;
  /** Tags in any spelling. Empty means unknown. Never rejects. */
  supportedLocales(): Promise<string[]>;
  namesOf(tag: string): LanguageNames;
}
