import { useFocusEffect } from '@react-navigation/native';
import { type FC, useCallback } from 'react';
import { useStore } from 'zustand';
import { useDictationStore } from '../../flows/dictation';
import type { DictationSession } from '../../flows/dictation/session';
import { useBackGuard } from '../../hooks/useBackGuard';
import { Listening } from './Listening';
import { Trouble } from './Trouble';

const OpenDictation: FC<{ session: DictationSession }> = ({ session }) => {
  const state = useStore(session.state);

  useBackGuard(() => {
    session.send({ type: 'back' });
  });
  // Back from the language picker.
  useFocusEffect(useCallback(() => {
    session.send({ type: 'resume' });
  }, [session]));

  return state.phase === 'failed' ? <Trouble session={session} state={state} /> : <Listening session={session} state={state} />;
};

export const Dictation: FC = () => {
  const session = useDictationStore((state) => state.session);
  return session && <OpenDictation key={session.noteId} session={session} />;
};
