import { NOT_CONNECTED, type EmrConnection } from '@chartwren/core';
import { randomUUID } from 'node:crypto';
import type { Log } from '../../log';
import type { Owner } from '../../storage/owner';
import { emrError } from '../emrErrors';
import { FhirClient } from '../fhir/fhirClient';
import { Transport } from '../fhir/transport';
import type { Smart, Tokens } from './smart';

const REFRESH_EARLY_MS = 60_000;

interface Details {
  practiceId: string;
  baseUrl: string;
  providerId: string;
  connectedAt: string;
}

interface Row {
  id: string;
  details: Buffer;
  tokens: Buffer | null;
}

/** Each clinician's own EMR sign-in. Its tokens never leave the server. */
export class Connections {
  /** A refresh kills the token that it used, so callers share one. */
  readonly #refreshes = new Map<string, Promise<Tokens | null>>();

  constructor(
    private readonly smart: Smart | undefined,
    private readonly log: Log,
  ) {}

  describe(owner: Owner): EmrConnection {
    const stored = this.#read(owner);
    if (!stored) return NOT_CONNECTED;
    const { practiceId, providerId, connectedAt, tokens } = stored;
    const status = tokens ? 'connected' : 'expired';
    return { status, practiceId, providerId, connectedAt };
  }

  connect(owner: Owner, details: Details, tokens: Tokens): void {
    owner.transaction(() => {
      this.#delete(owner);
      owner.run(
        `INSERT INTO emr_connections (user_id, id, details, tokens)
         VALUES (@user, @id, @details, @tokens)`,
        {
          id: randomUUID(),
          details: owner.seal(details),
          tokens: owner.seal(tokens),
        },
      );
    });
  }

  async disconnect(owner: Owner): Promise<void> {
    const stored = this.#read(owner);
    this.#delete(owner);
    if (stored?.tokens) await stored.smart.signOut(stored.tokens);
  }

  /** A client for one request from the app: its time allowance starts now. */
  client(owner: Owner): FhirClient {
    const stored = this.#read(owner);
    if (!stored) throw emrError('emr_disconnected');
    if (!stored.tokens) throw emrError('emr_expired');
    const { id, smart, providerId } = stored;
    const transport = new Transport(smart.practice, this.log, {
      accessToken: (refused) => this.#accessToken(owner, id, refused),
      expire: () => this.#storeTokens(owner, id, null),
    });
    return new FhirClient(transport, `Practitioner/${providerId}`);
  }

  async #accessToken(owner: Owner, id: string, refused?: string) {
    const stored = this.#read(owner);
    if (stored?.id !== id) throw emrError('emr_disconnected');
    const { smart, tokens } = stored;
    if (!tokens) throw emrError('emr_expired');
    const isFresh = tokens.expiresAt - REFRESH_EARLY_MS > Date.now();
    if (isFresh && tokens.access !== refused) return tokens.access;

    const refresh =
      this.#refreshes.get(id) ??
      smart
        .refresh(tokens)
        .then((renewed) => {
          this.#storeTokens(owner, id, renewed);
          return renewed;
        })
        .finally(() => this.#refreshes.delete(id));
    this.#refreshes.set(id, refresh);
    const renewed = await refresh;
    if (!renewed) throw emrError('emr_expired');
    return renewed.access;
  }

  #read(owner: Owner) {
    const { smart } = this;
    const row = owner.get<Row>(
      'SELECT id, details, tokens FROM emr_connections WHERE user_id = @user',
    );
    if (!row || !smart) return undefined;
    const details = owner.open<Details>(row.details);
    // If the operator has named another EMR, these tokens must not go to it.
    if (details.baseUrl !== smart.practice.baseUrl) return undefined;
    const tokens = row.tokens && owner.open<Tokens>(row.tokens);
    return { ...details, id: row.id, smart, tokens };
  }

  #storeTokens(owner: Owner, id: string, tokens: Tokens | null): void {
    owner.run(
      `UPDATE emr_connections SET tokens = @tokens
       WHERE user_id = @user AND id = @id`,
      { id, tokens: tokens && owner.seal(tokens) },
    );
  }

  #delete(owner: Owner): void {
    owner.run('DELETE FROM emr_connections WHERE user_id = @user');
  }
}
