import Constants from 'expo-constants';
import { device } from '../../../services/DeviceService';
import { shortNameOf } from '../../../services/DictationService/languages';
import type { SettingEntry } from './types';

export const settingEntries: readonly SettingEntry[] = [
  { kind: 'heading', label: 'Settings.Title' },
  { kind: 'page', testID: 'language-button', label: 'Settings.Language', page: 'Language', describe: ({ dictationLocale }) => shortNameOf(dictationLocale ?? device.language()) },
  { kind: 'text', label: 'Language.Follow', shownIf: ({ dictationLocale }) => dictationLocale === null },
  { kind: 'switch', testID: 'speech-service-switch', label: 'Settings.SpeechService', setting: 'speechServiceAllowed' },
  { kind: 'text', label: 'Settings.SpeechServiceHelp' },
  { kind: 'heading', label: 'Settings.About' },
  { kind: 'text', label: 'Settings.Version', values: { version: Constants.expoConfig?.version ?? '' } },
  { kind: 'text', label: 'Settings.Privacy' },
  { kind: 'text', label: 'Settings.Speech' },
];
