import { openPage, returnToList } from '../navigation';
import { device } from '../services/DeviceService';
import { whenInForeground } from '../services/DeviceService/foreground';
import { findNote } from '../store/notes';
import { captureByTyping } from './capture';
import { captureByVoice, leaveDictation } from './dictation';
import { dismissNotice } from './notices';

const notePrefix = 'note:';

/**
 * Follows the waiting request, if any. It may close an editor or a dictation freely:
 * their words are drafts already, and come back once the request is dealt with.
 */
export async function followLaunchRequest(): Promise<void> {
  // A system screen that the request has closed reports back before the app is in front again.
  // Already in front, nothing is awaited, so that the caller's next steps come after the request.
  if (!device.isForeground()) await whenInForeground();
  const request = device.takeLaunchRequest();
  if (request === null) return;
  dismissNotice();
  leaveDictation();
  returnToList();
  const id = request.slice(notePrefix.length);
  if (request === 'type') await captureByTyping();
  else if (request === 'voice') captureByVoice();
  else if (request.startsWith(notePrefix) && findNote(id)) openPage('Detail', { id });
}
