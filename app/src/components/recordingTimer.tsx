import type { ComponentProps } from 'react';
import { useRecorderStore } from '../store/recorderStore';
import { formatTimer } from '../utils/format';
import { AppText } from './appText';

/** Its own component, so that nothing else renders again at each second. */
export function RecordingTimer(props: ComponentProps<typeof AppText>) {
  const timer = useRecorderStore(({ seconds }) => formatTimer(seconds));
  return (
    <AppText {...props} tabular>
      {timer}
    </AppText>
  );
}
