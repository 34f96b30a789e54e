import type { ParseKeys } from 'i18next';
import type { Settings } from '../../../notes/types';

type SwitchKey = { [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never }[keyof Settings];

export type SettingEntry =
  | { kind: 'page'; testID: string; label: ParseKeys; page: 'Language'; describe: (settings: Settings) => string }
  | { kind: 'switch'; testID: string; label: ParseKeys; setting: SwitchKey }
  | { kind: 'heading'; label: ParseKeys }
  | { kind: 'text'; label: ParseKeys; values?: Record<string, string>; shownIf?: (settings: Settings) => boolean };
