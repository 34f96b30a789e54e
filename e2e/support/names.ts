/** What the features call each screen and control, and its test id. */

export const screens = {
  'launch screen': 'launch-screen',
  list: 'list-screen',
  'text input': 'system-input-screen',
  'system speech screen': 'system-voice-screen',
  'dictation screen': 'dictation-screen',
  results: 'search-screen',
  note: 'detail-screen',
  editor: 'edit-screen',
  question: 'confirm-screen',
  'colour picker': 'colour-screen',
  settings: 'settings-screen',
  'language picker': 'language-screen',
};

/** A name has several ids where different screens use it. */
export const controls: Record<string, string[]> = {
  '+': ['type-button'],
  VOICE: ['voice-button'],
  Search: ['search-button'],
  Settings: ['settings-button'],
  Cancel: ['cancel-button', 'dictation-cancel', 'system-input-cancel'],
  Close: ['dictation-cancel'],
  Done: ['dictation-done', 'system-input-done'],
  'Add more': ['notice-action'],
  'Keep words': ['keep-heard-button'],
  'Use watch speech service': ['speech-service-button'],
  'Type instead': ['type-instead-button'],
  'Try again': ['retry-button'],
  Retry: ['retry-button'],
  'Open settings': ['open-settings-button'],
  Language: ['language-button', 'dictation-language'],
  'Follow watch language': ['language-follow'],
  Find: ['language-find-button'],
  'Speech service': ['speech-service-switch'],
  Query: ['query-button'],
  Actions: ['jump-button'],
  Edit: ['edit-button'],
  'Add by voice': ['append-button'],
  Pin: ['pin-button'],
  Unpin: ['pin-button'],
  Colour: ['colour-button'],
  None: ['colour-none'],
  Lime: ['colour-lime'],
  Sky: ['colour-sky'],
  Amber: ['colour-amber'],
  Violet: ['colour-violet'],
  Delete: ['delete-button', 'confirm-button'],
  Discard: ['confirm-button', 'dictation-cancel'],
  'Add line': ['add-line-button'],
  Save: ['save-button'],
};

/** The parts of the framed page that stand for the watch face and the tile. */
export const surfaces = {
  'short Quick note complication': 'quick-note-short',
  'icon Quick note complication': 'quick-note-icon',
  'short Pinned note complication': 'pinned-note-short',
  'long Pinned note complication': 'pinned-note-long',
  tile: 'tile-note',
  'VOICE button of the tile': 'tile-voice',
};
