import type { SystemScreenAnswer } from '../../../modules/watch/types';

export type { SystemScreenAnswer };

/** The watch's own input screen: keyboard, handwriting and whatever else it offers. It cannot be pre-filled. */
export interface SystemTextInput {
  /** `note` text that returns after a kill becomes a draft; a `query` is let go. */
  promptText(label: string, purpose: 'note' | 'query'): Promise<SystemScreenAnswer>;
}
