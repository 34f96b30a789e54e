import Toast from 'react-native-toast-message';
import { i18n } from '../i18n';

export interface NoticeAction {
  label: string;
  run: () => void;
}

export interface NoticeContent {
  message: string;
  action?: NoticeAction;
}

const briefMs = 3000;
export const lingeringMs = 5000;

export function showNotice(message: string, { action, durationMs = action ? lingeringMs : briefMs }: { action?: NoticeAction; durationMs?: number } = {}): void {
  const content: NoticeContent = { message, action };
  Toast.show({ props: content, visibilityTime: durationMs });
}

/** A notice belongs to its moment: it goes as soon as the wearer does something else. */
export function dismissNotice(): void {
  Toast.hide();
}

/** Waits for a write and says so if it failed. Resolves to whether it worked. */
export async function reportingFailure(write: Promise<boolean>): Promise<boolean> {
  const saved = await write;
  if (!saved) showNotice(i18n.t('Notice.SaveFailed'));
  return saved;
}
