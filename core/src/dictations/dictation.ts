import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from '../fields';
import { insertionSchema } from '../phrases/phrase';
import {
  chosenPatient,
  patientChoiceSchema,
  patientSchema,
} from '../visits/patient';

export const dictationKindSchema = z.enum(['quickNote', 'letter']);

/** One run of the microphone. Its words are added to the end of the text. */
export const dictationTakeSchema = z.object({
  id: idSchema,
  state: z.enum(['open', 'finishing', 'heard', 'failed']),
  errorMessage: z.string().nullable(),
});
export type DictationTake = z.infer<typeof dictationTakeSchema>;

/**
 * How many utterances of each take a text already holds. An edit sends this
 * back, so that words heard meanwhile follow it and none is lost or doubled.
 */
export const heardSchema = z.record(idSchema, countSchema);

export const dictationSchema = z.object({
  id: idSchema,
  kind: dictationKindSchema,
  patientKey: z.string().nullable(),
  patient: patientSchema.nullable(),
  text: z.string(),
  createdAt: instantSchema,
  /** The last edit. Speech does not change it. */
  version: idSchema.nullable(),
  /** Rises with each edit, and with each word heard. */
  revision: countSchema,
  heard: heardSchema,
  takes: z.array(dictationTakeSchema),
  /** The phrases that speech has inserted since the last edit. */
  insertions: z.array(insertionSchema),
});
export type Dictation = z.infer<typeof dictationSchema>;

export const dictationChoiceSchema = z.object({
  kind: dictationKindSchema,
  patient: patientChoiceSchema.nullable(),
  createdAt: instantSchema,
});
export type DictationChoice = z.infer<typeof dictationChoiceSchema>;

export function emptyDictation(id: string, choice: DictationChoice): Dictation {
  const patient = choice.patient && chosenPatient(choice.patient);
  return {
    id,
    kind: choice.kind,
    patientKey: patient?.key ?? null,
    patient,
    text: '',
    createdAt: choice.createdAt,
    version: null,
    revision: 0,
    heard: {},
    takes: [],
    insertions: [],
  };
}

export function isBeingHeard({ state }: DictationTake): boolean {
  return state === 'open' || state === 'finishing';
}

/** Whether its text and its patient hold each word of a search. */
export function dictationMatches(
  { text, patient }: Dictation,
  search: string,
): boolean {
  const plain = (words: string) => words.normalize().toLowerCase();
  const held = plain(`${patient?.displayLabel ?? ''} ${text}`);
  return plain(search)
    .split(/\s+/)
    .every((word) => held.includes(word));
}
