import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  importFolder,
  type ImportOptions,
} from '@chartwren/scribe/codes/import/importFolder';
import { fiscalYear } from '@chartwren/scribe/codes/tables/diagnosisTable';
import type { Terminology } from '@chartwren/scribe/codes/terminology';
import { download } from '@chartwren/scribe/models/download';
import dayjs from 'dayjs';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { todayIn } from '../timeZones';

type Addresses = Pick<
  Settings,
  'codesDownload' | 'codesOrderUrl' | 'codesIndexUrl' | 'codesRxnormUrl'
>;

const DAY_MS = 24 * 60 * 60_000;
/** RxNorm is released monthly. */
const RXNORM_DAYS = 35;

/** Fetches the publishers' files that are missing or out of date. */
export class TableUpdates {
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly terminology: Terminology,
    private readonly settings: Addresses,
    private readonly log: Log,
    private readonly options?: ImportOptions,
  ) {}

  /** Returns at once: the starter tables serve until an import is done. */
  start(): void {
    if (!this.settings.codesDownload) return;
    void this.update();
    this.timer = setInterval(() => void this.update(), DAY_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.timer);
    this.terminology.close();
  }

  async update(today = todayIn()): Promise<void> {
    for (const url of this.due(today)) {
      if (this.isStopped) return;
      try {
        await this.fetchAndImport(url);
      } catch (error) {
        // Many practices' servers have no way out, and that is no fault.
        const reason = (error as Error).message;
        this.log.debug({ reason }, 'A code table was not downloaded');
      }
    }
  }

  private due(today: string): string[] {
    const { imported } = this.terminology;
    const { codesOrderUrl, codesIndexUrl, codesRxnormUrl } = this.settings;
    const year = String(fiscalYear(today));
    const lacks = (kind: 'icd-order' | 'icd-index') =>
      !imported.sources(kind).some(({ edition }) => edition >= `FY${year}`);
    const [drugs] = imported.sources('rxnorm');
    const isStale =
      !drugs || dayjs(today).diff(drugs.importedAt, 'day') > RXNORM_DAYS;
    return [
      ...(lacks('icd-order') ? [codesOrderUrl] : []),
      ...(lacks('icd-index') ? [codesIndexUrl] : []),
      ...(isStale ? [codesRxnormUrl] : []),
    ].map((url) => url.replaceAll('YEAR', year));
  }

  private async fetchAndImport(url: string): Promise<void> {
    const { folder } = this.terminology;
    const downloads = join(folder, 'downloads');
    const clear = () => rm(downloads, { recursive: true, force: true });
    await clear();
    await mkdir(downloads, { recursive: true });
    try {
      // The archive's own name tells an April update from October's edition.
      const name = /[\w-]+(?=\.zip)/i.exec(url)?.[0] ?? 'codes';
      await download({ url, path: join(downloads, `${name}.zip`) });
      const { imported, refused } = await importFolder(
        downloads,
        folder,
        this.options,
      );
      for (const file of imported) this.log.info(file, 'Imported a code table');
      for (const reason of refused)
        this.log.warn({ reason }, 'Refused a code table');
    } finally {
      await clear();
    }
  }
}
