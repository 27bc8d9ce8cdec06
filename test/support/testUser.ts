import {
  LIMITS,
  type ChunkPlace,
  type RouteInput,
  type SignedIn,
  type VisitDetail,
} from '@chartwren/core';
import { createHash, randomUUID } from 'node:crypto';
import { ApiClient } from './apiClient';
import { SAMPLE_VISIT, scriptedAudio, SECOND } from './scriptedModels';

type VisitFields = Partial<RouteInput<'createVisit'>['body']>;

/** The query and body of one upload. */
export function chunkOf(bytes: Uint8Array, place: Partial<ChunkPlace> = {}) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const query: ChunkPlace = {
    segment: 0,
    format: 'pcm',
    start: 0,
    sha256,
    ...place,
  };
  return { query, body: bytes };
}

/** One segment of PCM, cut as a device would cut it. */
export function chunksOf(
  audio: Uint8Array,
  place: Partial<ChunkPlace> = {},
  seconds: number = LIMITS.chunkSeconds,
) {
  const size = seconds * SECOND;
  return Array.from({ length: Math.ceil(audio.length / size) }, (_, index) => {
    const start = index * size;
    return chunkOf(audio.subarray(start, start + size), { ...place, start });
  });
}

/** A signed-in clinician on one device. */
export class TestUser extends ApiClient {
  readonly id: string;
  readonly email: string;
  refreshToken: string;

  constructor(
    url: string,
    { accessToken, refreshToken, user }: SignedIn,
    readonly password: string,
    readonly deviceId: string,
  ) {
    super(url, accessToken);
    this.id = user.id;
    this.email = user.email;
    this.refreshToken = refreshToken;
  }

  async onAnotherDevice(name = 'Second device'): Promise<TestUser> {
    const { email, password } = this;
    const device = { id: randomUUID(), name };
    const signedIn = await this.call('signIn', {
      body: { email, password, device },
    });
    return new TestUser(this.url, signedIn, password, device.id);
  }

  /** An access token lasts 15 minutes. */
  async renew(call = this.call.bind(this)): Promise<void> {
    const body = { refreshToken: this.refreshToken };
    const { accessToken, refreshToken } = await call('refresh', { body });
    Object.assign(this, { accessToken, refreshToken });
  }

  startVisit(fields: VisitFields = {}): Promise<VisitDetail> {
    const now = new Date().toISOString();
    return this.call('createVisit', {
      body: {
        id: randomUUID(),
        patientKey: 'local:PT-0042',
        consentAt: now,
        startedAt: now,
        ...fields,
      },
    });
  }

  /** Sends one segment. */
  async upload(id: string, audio: Uint8Array, place?: Partial<ChunkPlace>) {
    for (const chunk of chunksOf(audio, place)) {
      await this.call('uploadVisitAudio', { params: { id }, ...chunk });
    }
  }

  /** Presses Finish on these segments, and waits for the outcome. */
  async finish(id: string, ...audio: Uint8Array[]): Promise<VisitDetail> {
    const segments = audio.map(({ length: bytes }, segment) => ({
      segment,
      format: 'pcm' as const,
      bytes,
    }));
    await this.call('processVisit', { params: { id }, body: { segments } });
    return this.settled(id);
  }

  /** The visit, once it is neither processing nor regenerating. */
  async settled(id: string): Promise<VisitDetail> {
    for (;;) {
      const visit = await this.call('getVisit', {
        params: { id },
        query: { wait: 20 },
      });
      if (visit.status !== 'processing' && !visit.regenerating) return visit;
    }
  }

  /** A whole visit, from a script or from PCM, up to its draft. */
  async draft(
    talk: string | Uint8Array = SAMPLE_VISIT,
    fields?: VisitFields,
  ): Promise<VisitDetail> {
    const audio = typeof talk === 'string' ? scriptedAudio(talk) : talk;
    const { id } = await this.startVisit(fields);
    await this.upload(id, audio);
    const visit = await this.finish(id, audio);
    if (visit.status === 'draft') return visit;
    throw new Error(`The visit is ${visit.status}: ${visit.errorMessage}`);
  }

  finalise({ id, note }: VisitDetail): Promise<VisitDetail> {
    return this.call('finaliseVisit', {
      params: { id },
      body: { revision: note!.revision },
    });
  }
}
