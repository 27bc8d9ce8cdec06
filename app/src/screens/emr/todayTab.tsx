import { useEmrConnection } from '../../queries/emrConnection';
import { Today } from '../today/today';
import { SignInReturn } from './connection/signInReturn';
import { EmrToday } from './schedule/emrToday';

/** Today is the schedule for a clinician who has an EMR. */
export function TodayTab() {
  const { status } = useEmrConnection();
  return (
    <>
      {status === 'disconnected' ? <Today /> : <EmrToday />}
      <SignInReturn />
    </>
  );
}
