import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Holds the OAuth provider's sessions, grants and tokens in memory. */
export class TokenStore {
  private readonly models = new Map<string, Map<string, AdapterPayload>>();

  /** Makes every token or grant of one kind unknown, as time would. */
  drop(model: 'AccessToken' | 'RefreshToken' | 'Grant'): void {
    this.models.get(model)?.clear();
  }

  /** The access and refresh tokens that are live. */
  issued(): string[] {
    return ['AccessToken', 'RefreshToken'].flatMap((model) => [
      ...(this.models.get(model)?.keys() ?? []),
    ]);
  }

  readonly adapter = (model: string): Adapter => {
    const records = this.models.get(model) ?? new Map<string, AdapterPayload>();
    this.models.set(model, records);
    const done = Promise.resolve(undefined);
    return {
      find: (id) => Promise.resolve(records.get(id)),
      findByUid: (uid) =>
        Promise.resolve([...records.values()].find((r) => r.uid === uid)),
      findByUserCode: () => done,
      upsert(id, payload) {
        records.set(id, payload);
        return done;
      },
      // A used token that was kept would, when replayed, revoke its
      // successor. Medplum only refuses the replay.
      consume(id) {
        return this.destroy(id);
      },
      destroy(id) {
        records.delete(id);
        return done;
      },
      revokeByGrantId(grantId) {
        for (const [id, record] of records) {
          if (record.grantId === grantId) records.delete(id);
        }
        return done;
      },
    };
  };
}
