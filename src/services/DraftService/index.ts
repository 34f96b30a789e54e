import { nullable, number, object, parseJson, pipe, safeParse, string } from 'valibot';
import { disk } from '../DiskService';
import { writeAtomically } from '../DiskService/atomic';
import type { Draft, DraftFiles } from './types';

// The Kotlin module writes this name and shape too, for text that returns after a kill.
const fileNameOf = (id: string): string => `draft-${id}.json`;
const fileNamePattern = /^draft-(.+)\.json$/;
const fileSchema = pipe(string(), parseJson(), object({ text: string(), base: nullable(number()) }));

async function read(name: string): Promise<Draft[]> {
  const id = fileNamePattern.exec(name)?.[1];
  if (id === undefined) return [];
  const parsed = safeParse(fileSchema, await disk.read(name).catch(() => null));
  return parsed.success ? [{ id, ...parsed.output }] : [];
}

export const draftFiles: DraftFiles = {
  readAll: async () => (await Promise.all((await disk.list().catch(() => [])).map(read))).flat(),
  write: ({ id, text, base }) => writeAtomically(disk, fileNameOf(id), JSON.stringify({ text, base })),
  remove: (id) => disk.remove(fileNameOf(id)),
};
