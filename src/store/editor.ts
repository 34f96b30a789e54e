import { unifyLineEnds } from '../notes/text';
import { dropDraft, findDraft, keepDraft, useDraftsStore } from './drafts';
import { savedTextOf } from './notes';

/** What the editor shows for a note: its draft if it has one, otherwise its saved text. */
export const editorTextOf = (id: string): string => findDraft(id)?.text ?? savedTextOf(id);

export function useEditorText(id: string): string {
  return useDraftsStore(() => editorTextOf(id));
}

export function setEditorText(id: string, text: string): void {
  if (text === savedTextOf(id)) void dropDraft(id);
  else keepDraft(id, text);
}

/** Whether leaving would lose anything. Outer blank space is not stored, so it is no change. */
export function hasUnsavedChanges(id: string): boolean {
  return unifyLineEnds(editorTextOf(id)).trim() !== unifyLineEnds(savedTextOf(id)).trim();
}
