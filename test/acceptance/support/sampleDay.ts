import { scriptedAudio, type TestUser } from '../../support/server';

/** An invented visit. Nobody gives a pulse, so that sentence is marked. */
export const COUGH_VISIT = `
  doctor: How have you been since we started the lisinopril?
  patient: I have had this dry cough for about 5 weeks now. => reason: Dry cough for 5 weeks.
  patient: It began maybe 2 weeks after the lisinopril. => story: Cough began 2 weeks after starting lisinopril.
  doctor: Any fever, wheezing or trouble breathing?
  patient: No fever, no wheezing, nothing like that. => negative: Denies fever and wheezing.
  patient: I do take ibuprofen most days for my knee. => medication: Takes ibuprofen most days for knee pain.
  patient: And I am allergic to penicillin, it gives me hives. => allergy: Allergic to penicillin (hives).
  doctor: Your blood pressure is 146/88 today. => exam: Blood pressure 146/88.
  doctor: Your lungs sound clear on both sides. => exam: Lungs clear on both sides. => exam: Pulse 72.
  doctor: Your hypertension is still above goal. => diagnosis/Hypertension: Above goal.
  doctor: Let us stop the lisinopril. => plan/Hypertension: Stop lisinopril.
  doctor: Start losartan 50 mg daily instead. => plan/Hypertension: Start losartan 50 mg daily.
  doctor: We will check potassium and creatinine in 2 weeks. => plan/Hypertension: Check potassium and creatinine in 2 weeks.
  doctor: The cough is likely from the lisinopril. => reasoning/Cough: Likely from lisinopril.
  doctor: Follow up with me in 4 weeks. => plan: Follow up in 4 weeks.`;

const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

/** A morning's work: a signed note, two drafts and a parked visit. */
export async function addSampleDay(user: TestUser) {
  const visit = (number: number, minutes: number) => ({
    patientKey: `local:PT-00${number}`,
    startedAt: minutesAgo(minutes),
  });
  await user.finalise(await user.draft(undefined, visit(31, 110)));
  await user.draft(undefined, visit(35, 85));

  const audio = scriptedAudio(COUGH_VISIT, 9);
  const draft = await user.draft(audio, visit(36, 60));

  const { id } = await user.startVisit(visit(41, 25));

  await user.call('parkVisit', { params: { id }, body: { durationSec: 372 } });
  return draft;
}
