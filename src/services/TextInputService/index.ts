import { watchModule } from '../../../modules/watch';
import type { SystemTextInput } from './types';

export const systemTextInput: SystemTextInput = {
  promptText: (label, purpose) => watchModule.promptText(label, purpose === 'note').catch(() => ({ status: 'unavailable' })),
};
