import type { NoteColour } from '../notes/types';

/** Shared by the app's theme and the tile. Violet leans to pink, to stand apart from the app's own purple. */
export const noteAccents: Record<NoteColour, string | null> = {
  none: null,
  lime: '#B6F05A',
  sky: '#6FCBFF',
  amber: '#FFC247',
  violet: '#D16BFF',
};
