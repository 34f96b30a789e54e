import { i18n } from '../../i18n';
import { openPage } from '../../navigation';
import { device } from '../../services/DeviceService';
import { changeSettings } from '../../store/notes';
import { captureByTyping } from '../capture';
import { reportingFailure, showNotice } from '../notices';
import { type DictationState, type Problem, wordsOf } from './machine';
import type { DictationSession } from './session';

/** The ways forward that a dictation message can offer. */
export type Remedy = 'keep' | 'settings' | 'service' | 'language' | 'retry' | 'type' | 'close' | 'discard';

const remediesByProblem: Record<Problem, readonly Remedy[]> = {
  permission: ['settings', 'retry', 'type'],
  no_match: ['retry', 'type'],
  no_recogniser: ['service', 'type', 'retry'],
  language_unsupported: ['service', 'language', 'type', 'retry'],
  busy: ['retry', 'type'],
  network: ['retry', 'type'],
  failed: ['retry', 'type'],
  stopped: ['type'],
};

/** Most useful first. */
export function remediesFor(state: DictationState): Remedy[] {
  const remedies = remediesByProblem[state.problem ?? 'failed'].filter((remedy) => remedy !== 'service' || !state.online);
  return wordsOf(state) === '' ? [...remedies, 'close'] : ['keep', ...remedies, 'discard'];
}

export async function applyRemedy({ noteId, state, send }: DictationSession, remedy: Remedy): Promise<void> {
  switch (remedy) {
    case 'keep':
    case 'retry':
      send({ type: remedy });
      break;
    case 'close':
    case 'discard':
      send({ type: 'cancel' });
      break;
    case 'settings':
      await device.openAppSettings().catch(() => {
        showNotice(i18n.t('Notice.NoSettings'));
      });
      break;
    case 'service':
      if (await reportingFailure(changeSettings({ speechServiceAllowed: true }))) send({ type: 'retry' });
      break;
    case 'language':
      send({ type: 'pause' });
      openPage('Language');
      break;
    case 'type':
      send({ type: 'leave' });
      // Words already heard are a draft, to be finished in the editor.
      if (wordsOf(state.getState()) === '') await captureByTyping(noteId);
      else openPage('Edit', { id: noteId });
      break;
  }
}
