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
export const lingeringMs = 6000;
let offersAction = false;

export function showNotice(message: string, { action, durationMs = action ? lingeringMs : briefMs }: { action?: NoticeAction; durationMs?: number } = {}): void {
  offersAction = action !== undefined;
  const content: NoticeContent = { message, action };
  Toast.show({ props: content, visibilityTime: durationMs });
}

/** An offer belongs to the moment it was made: it goes as soon as the wearer does something else. */
export function withdrawOffer(): void {
  if (offersAction) Toast.hide();
  offersAction = false;
}

/** Waits for a write and says so if it failed. Resolves to whether it worked. */
export async function reportingFailure(write: Promise<boolean>): Promise<boolean> {
  const saved = await write;
  if (!saved) showNotice(i18n.t('Notice.SaveFailed'));
  return saved;
}
