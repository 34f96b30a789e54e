import { watchModule } from '../../../modules/watch';
import { noteAccents } from '../../constants/noteAccents';
import { shortTitleOf } from '../../notes/snapshot';
import type { Surfaces } from './types';

export const surfaces: Surfaces = {
  refresh: (snapshot) =>
    watchModule.refreshSurfaces({
      noteId: snapshot.noteId,
      title: snapshot.title,
      shortTitle: shortTitleOf(snapshot),
      line: snapshot.line,
      accent: noteAccents[snapshot.colour],
    }),
};
