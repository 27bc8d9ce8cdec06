import {
  chosenPatient,
  patientSchema,
  type Patient,
  type User,
} from '@chartwren/core';
import { create } from 'zustand';
import { defineOperation } from '../outbox/defineOperation';
import { requireWorkspace } from '../services/workspace';
import type { Vault } from '../storage/vault';

const FILE = 'patient';

export const usePatientStore = create<{ patient: Patient | null }>(() => ({
  patient: null,
}));

const queueLastPatient = defineOperation('updateAccount', {
  lane: () => 'account',
  cancels: ['updateAccount'],
});

export async function rememberPatient(patient: Patient | null): Promise<void> {
  usePatientStore.setState({ patient });
  await requireWorkspace().vault.writeJson(FILE, patient);
  await queueLastPatient({ body: { lastPatientKey: patient?.key ?? null } });
}

/** The account holds only a key, which is all there is to a typed patient. */
function patientOfAccount({ lastPatientKey }: User): Patient | null {
  return lastPatientKey?.startsWith('local:')
    ? chosenPatient({ patientKey: lastPatientKey })
    : null;
}

export async function loadPatient(vault: Vault, user: User): Promise<void> {
  const stored = await vault.readJson(FILE, patientSchema.nullable());
  usePatientStore.setState({
    patient: stored === undefined ? patientOfAccount(user) : stored,
  });
}

export function unloadPatient(vault: Vault): Promise<void> {
  usePatientStore.setState({ patient: null });
  return vault.remove(FILE);
}
