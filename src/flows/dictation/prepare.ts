import { i18n } from '../../i18n';
import { whenInForeground } from '../../services/DeviceService/foreground';
import { dictation } from '../../services/DictationService';
import { canonicalTag, mayBeSupported } from '../../services/DictationService/tags';
import { useNotesStore } from '../../store/notes';
import { showNotice } from '../notices';
import type { DictationEvent } from './machine';

/** A slow language list must not cost the wearer their first words. Past this it counts as unknown. */
const languageListWaitMs = 300;

function supportedLocalesInTime(): Promise<string[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, languageListWaitMs, []);
    void dictation.supportedLocales().then((tags) => {
      clearTimeout(timer);
      resolve(tags);
    });
  });
}

async function localeToUse(chosen: string | null): Promise<string | null> {
  if (chosen === null) return null;
  if (mayBeSupported(chosen, await supportedLocalesInTime())) return canonicalTag(chosen);
  showNotice(i18n.t('Notice.LanguageGone'));
  return null;
}

/** Everything that comes before listening: the permission, as the system has it now, and the language. */
export async function prepareToListen(): Promise<DictationEvent> {
  if (!await dictation.requestMicrophone()) return { type: 'denied' };
  const { dictationLocale, speechServiceAllowed } = useNotesStore.getState().settings;
  const locale = await localeToUse(dictationLocale);
  await whenInForeground();
  return { type: 'ready', locale, online: speechServiceAllowed };
}
