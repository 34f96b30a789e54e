import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { watchModule } from '../../../modules/watch';
import { device } from '../DeviceService';
import { createSignal } from '../signal';
import { canonicalTag } from './tags';
import type { Dictation, DictationResult, SpeechErrorCode } from './types';

/** Some watches report a recogniser that then never answers. */
const readyTimeoutMs = 5000;
const awakeTag = 'dictation';
const ignore = (): void => {};

const results = createSignal<DictationResult>();
/** Raised by every start and cancel, so that events of an earlier listening match nothing. */
let session = 0;
let readyTimer: ReturnType<typeof setTimeout> | undefined;
let knownLocales: Promise<string[]> | undefined;

const tagFor = (locale: string | null): string => canonicalTag(locale ?? device.language());

function fail(failedSession: number, errorCode: SpeechErrorCode): void {
  if (failedSession === session) results.emit({ status: 'error', text: '', errorCode });
}

watchModule.addListener('onSpeech', (event) => {
  if (event.session !== session) return;
  clearTimeout(readyTimer);
  if (event.status !== 'ready') results.emit({ status: event.status, text: event.text, errorCode: event.errorCode });
});

async function askForLocales(): Promise<string[]> {
  const tags = await watchModule.supportedLanguages().catch(() => []);
  if (tags.length === 0) knownLocales = undefined;
  return tags;
}

export const dictation: Dictation = {
  requestMicrophone: () => watchModule.requestMicrophone().catch(() => false),
  start(locale, online) {
    const started = ++session;
    clearTimeout(readyTimer);
    readyTimer = setTimeout(() => {
      fail(started, 'no_recogniser');
    }, readyTimeoutMs);
    watchModule.startListening(started, tagFor(locale), !online).catch(() => {
      fail(started, 'failed');
    });
    activateKeepAwakeAsync(awakeTag).catch(ignore);
  },
  stop() {
    watchModule.stopListening().catch(ignore);
  },
  cancel() {
    session += 1;
    clearTimeout(readyTimer);
    watchModule.cancelListening().catch(ignore);
    deactivateKeepAwake(awakeTag).catch(ignore);
  },
  onResult: results.subscribe,
  promptSystemScreen: (locale) => watchModule.promptSpeech(tagFor(locale)).catch(() => ({ status: 'unavailable' })),
  supportedLocales: () => knownLocales ??= askForLocales(),
  namesOf: (tag) => watchModule.nameLanguage(tag),
};
