import type { Addendum, VisitDetail } from '@chartwren/core';
import { newId } from '../services/ids';
import { dropOperation, usePending, useRefused } from '../store/outboxStore';
import { invalidateRoute, useRouteMutation, useRouteQuery } from './routeQuery';
import { storeVisit } from './visitCache';
import { defineVisitOperation } from './visitOperation';

const recheckConnection = () => invalidateRoute('getEmrConnection');

const queueSyncVisit = defineVisitOperation('syncVisit', {
  cancelledByEdit: true,
  onRefused: recheckConnection,
});

const queueAddendum = defineVisitOperation('addAddendum', {
  replay: (visit, { body }) => {
    const unsent = { ...body, syncedAt: null, errorMessage: null };
    const addenda = visit.addenda.some(({ id }) => id === body.id)
      ? visit.addenda.map((one) =>
          one.id === body.id ? { ...one, errorMessage: null } : one,
        )
      : [...visit.addenda, { ...unsent, createdAt: new Date().toISOString() }];
    return { ...visit, addenda };
  },
  onSent: recheckConnection,
});

/** Names the note and the chart that the clinician is looking at. */
export function syncRequest(
  { id, note, patient }: VisitDetail,
  chosen: { emrPatientId?: string; skip?: string[] } = {},
) {
  const emrPatientId = patient.emrPatientId ?? chosen.emrPatientId;
  const body = { ...chosen, emrPatientId, revision: note?.revision };
  return { params: { id }, body };
}

export function queueSync(visit: VisitDetail): Promise<void> {
  return queueSyncVisit(syncRequest(visit));
}

export function useSyncIsQueued(visitId: string): boolean {
  return usePending('syncVisit').some(({ lane }) => lane === visitId);
}

export function useRefusedSyncs(visitId: string) {
  return useRefused(visitId).filter(({ route }) => route === 'syncVisit');
}

export function useSyncPreview(
  id: string,
  emrPatientId: string | undefined,
  enabled: boolean,
) {
  const input = { params: { id }, query: { emrPatientId } };
  // Kept, it could be shown again for a note that has since been edited.
  return useRouteQuery('previewSync', input, { enabled, gcTime: 0 });
}

export function useSyncNow(id: string, onSynced: () => void) {
  const refused = useRefusedSyncs(id);
  return useRouteMutation('syncVisit', {
    onSuccess(visit) {
      onSynced();
      storeVisit(visit);
      for (const operation of refused) void dropOperation(operation);
    },
    onError() {
      invalidateRoute('getVisit', { params: { id } });
      invalidateRoute('previewSync');
    },
  });
}

/** With the id of one that failed, sends that one again. */
export function sendAddendum(
  visitId: string,
  { id = newId(), text }: Pick<Addendum, 'text'> & { id?: string },
): Promise<void> {
  return queueAddendum({ params: { id: visitId }, body: { id, text } });
}
