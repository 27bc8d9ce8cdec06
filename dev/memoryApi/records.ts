import {
  ChartwrenError,
  chosenPatient,
  type ByteRange,
  type ChunkPlace,
  type Dictation,
  type RouteName,
  type RouteReply,
  type RouteRequest,
  type Segment,
  type User,
  type VisitDetail,
} from '@chartwren/core';

export type Handler<N extends RouteName> = (
  request: RouteRequest<N>,
) => RouteReply<N> | Promise<RouteReply<N>>;

export type Handlers = { [N in RouteName]?: Handler<N> };

export const OK = { ok: true } as const;

type Upload = ChunkPlace & { bytes: Uint8Array };

/** One clinician's records. */
export class Records {
  readonly visits = new Map<string, VisitDetail>();
  readonly dictations = new Map<string, Dictation>();
  readonly uploads = new Map<string, Upload[]>();
  readonly deleted = new Set<string>();
  deviceId = 'device';

  constructor(
    public user: User,
    public password: string,
  ) {}

  requireVisit(id: string): VisitDetail {
    const visit = this.visits.get(id);
    if (visit) return visit;
    throw this.deleted.has(id)
      ? new ChartwrenError('deleted', 'This visit was deleted')
      : new ChartwrenError('not_found', 'There is no such visit');
  }

  addVisit(fields: Partial<VisitDetail> = {}): VisitDetail {
    const now = new Date().toISOString();
    const patientKey =
      fields.patient?.key ?? fields.patientKey ?? 'local:PT-0042';
    const visit: VisitDetail = {
      id: `visit-${this.visits.size + this.deleted.size + 1}`,
      patientKey,
      patient: chosenPatient({ patientKey }),
      appointmentId: null,
      templateId: this.user.defaultTemplateId,
      status: 'recording',
      deviceId: this.deviceId,
      durationSec: 0,
      segments: 0,
      consentAt: now,
      startedAt: now,
      localDate: now.slice(0, 10),
      finalisedAt: null,
      syncedAt: null,
      errorCode: null,
      errorMessage: null,
      toCheck: 0,
      note: null,
      codes: [],
      insights: [],
      transcript: null,
      regenerating: false,
      canUndoRegenerate: false,
      emrEntries: [],
      addenda: [],
      ...fields,
    };
    this.visits.set(visit.id, visit);
    return visit;
  }

  changeVisit(id: string, fields: Partial<VisitDetail>): VisitDetail {
    return this.addVisit({ ...this.requireVisit(id), ...fields });
  }

  deleteVisit(id: string): void {
    if (!this.deleted.has(id)) this.requireVisit(id);
    this.visits.delete(id);
    this.uploads.delete(id);
    this.deleted.add(id);
  }

  addAudio(id: string, upload: Upload): void {
    for (const { start, bytes } of this.uploadsOf(id, upload.segment)) {
      const from = Math.max(start, upload.start);
      const theirs = bytes.subarray(from - start);
      const ours = upload.bytes.subarray(from - upload.start);
      const shared = Math.min(theirs.length, ours.length);
      if (
        Buffer.compare(theirs.subarray(0, shared), ours.subarray(0, shared))
      ) {
        throw new ChartwrenError(
          'chunk_conflict',
          'Other audio is stored there',
        );
      }
    }
    this.uploads.set(id, [...(this.uploads.get(id) ?? []), upload]);
  }

  /** Each segment's bytes, in order. What never arrived is zeros. */
  audioOf(id: string): Uint8Array[] {
    const segments = new Set(
      this.uploads.get(id)?.map(({ segment }) => segment),
    );
    return [...segments]
      .sort((a, b) => a - b)
      .map((segment) => {
        const uploads = this.uploadsOf(id, segment);
        const ends = uploads.map(({ start, bytes }) => start + bytes.length);
        const whole = new Uint8Array(Math.max(...ends));
        for (const { start, bytes } of uploads) whole.set(bytes, start);
        return whole;
      });
  }

  missingAudio(
    id: string,
    segments: Segment[],
    lost: ByteRange[],
  ): ByteRange[] {
    return segments.flatMap(({ segment, bytes: length }) => {
      const covered = [
        ...this.uploadsOf(id, segment).map(({ start, bytes }) => ({
          start,
          end: start + bytes.length,
        })),
        ...lost.filter((range) => range.segment === segment),
        { start: length, end: length },
      ].sort((a, b) => a.start - b.start);
      const missing: ByteRange[] = [];
      let reached = 0;
      for (const { start, end } of covered) {
        if (start > reached)
          missing.push({ segment, start: reached, end: start });
        reached = Math.max(reached, end);
      }
      return missing;
    });
  }

  private uploadsOf(id: string, segment: number): Upload[] {
    return (
      this.uploads.get(id)?.filter((each) => each.segment === segment) ?? []
    );
  }
}
