import type { Visit } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ErrorNotice } from '../../components/errorNotice';
import { useAction } from '../../components/useAction';
import { findParkedVisit } from '../../queries/visits';
import {
  importVisit,
  resumeVisit,
  startVisit,
  type VisitChoice,
} from '../../recording/visitRecording';
import type { PickedFile } from '../../services/types';
import { requestMicrophone } from '../../store/microphoneStore';
import { ConsentCheck } from './consentCheck';
import { ResumeOffer } from './resumeOffer';

interface Request extends Omit<VisitChoice, 'consentAt'> {
  /** A recording to import, in place of the microphone. */
  file?: PickedFile;
}

/**
 * The way into every visit: the microphone, the offer to resume a parked one,
 * then consent. The caller renders `sheets`, and a MicrophoneNotice.
 */
export function useNewVisit() {
  const navigation = useNavigation();
  const [asking, setAsking] = useState<{ request: Request; parked?: Visit }>();
  const close = () => setAsking(undefined);

  const begin = useAction(async (request: Request) => {
    Keyboard.dismiss();
    if (request.file) setAsking({ request });
    else if (await requestMicrophone()) {
      setAsking({ request, parked: await findParkedVisit(request.patient) });
    }
  });

  async function start({ file, ...request }: Request, consentAt: string) {
    const choice = { ...request, consentAt };
    const visitId = await (file
      ? importVisit(choice, file)
      : startVisit(choice));
    close();
    navigation.navigate(file ? 'NoteReview' : 'Recorder', { visitId });
  }

  async function resume(visit: Visit) {
    await resumeVisit(visit);
    close();
    navigation.navigate('Recorder', { visitId: visit.id });
  }

  function renderSheets() {
    if (!asking) return <ErrorNotice error={begin.error} />;
    const { request, parked } = asking;
    return parked ? (
      <ResumeOffer
        visit={parked}
        onResume={() => resume(parked)}
        onStartAnother={() => setAsking({ request })}
        onClose={close}
      />
    ) : (
      <ConsentCheck
        patient={request.patient}
        fileName={request.file?.name}
        onAgreed={(consentAt) => start(request, consentAt)}
        onClose={close}
      />
    );
  }

  return { begin: begin.run, busy: begin.busy, sheets: renderSheets() };
}
