import type { Visit } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function visitScreen({ status }: Pick<Visit, 'status'>) {
  const takesAudio = status === 'recording' || status === 'parked';
  return takesAudio ? 'Recorder' : 'NoteReview';
}

/** Opens a visit in the screen that suits its status. */
export function useOpenVisit() {
  const navigation = useNavigation();
  return useCallback(
    (visit: Pick<Visit, 'id' | 'status'>) =>
      navigation.navigate(visitScreen(visit), { visitId: visit.id }),
    [navigation],
  );
}
