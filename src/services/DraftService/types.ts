/** Words that are not saved yet. */
export interface Draft {
  /** The id of the note they change, or of the note they will become. */
  readonly id: string;
  readonly text: string;
  /** That note's `updatedAt` when the words were kept; null for a note that does not exist yet. */
  readonly base: number | null;
}

export interface DraftFiles {
  /** Never rejects: a draft that cannot be read is left where it is, and keeps nobody from their notes. */
  readAll(): Promise<Draft[]>;
  write(draft: Draft): Promise<void>;
  remove(id: string): Promise<void>;
}
