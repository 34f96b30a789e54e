import { systemTextInput } from '../services/TextInputService';
import type { SystemScreenAnswer } from '../services/TextInputService/types';

let asking = false;

/** Opens the system text input. While it is open, a second call, such as the rest of a double tap, counts as cancelled. */
export async function askForText(label: string, purpose: 'note' | 'query'): Promise<SystemScreenAnswer> {
  if (asking) return { status: 'cancelled' };
  asking = true;
  const answer = await systemTextInput.promptText(label, purpose);
  asking = false;
  return answer;
}
