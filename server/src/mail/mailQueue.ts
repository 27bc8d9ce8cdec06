import { ChartwrenError, LIMITS } from '@chartwren/core';
import dayjs from 'dayjs';
import type { Transporter } from 'nodemailer';
import type { Log } from '../log';
import { settingName, type Settings } from '../settings';
import type { Cipher } from '../storage/cipher';
import type { Db } from '../storage/db';
import { smtpTransport } from './smtp';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface Queued {
  id: number;
  message: Buffer;
  tries: number;
  dueAt: number;
}

const DEFAULT_SENDER = 'Chartwren <chartwren@localhost>';
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Sends mail from the database, retrying until its code would be no good. */
export class MailQueue {
  readonly #transport: Transporter | undefined;
  readonly #from: string;
  #timer: NodeJS.Timeout | undefined;
  #sending = false;
  #stopped = false;

  constructor(
    private readonly db: Db,
    private readonly cipher: Cipher,
    private readonly log: Log,
    { smtpUrl, mailFrom }: Settings,
  ) {
    this.#transport = smtpUrl ? smtpTransport(smtpUrl) : undefined;
    this.#from = mailFrom ?? DEFAULT_SENDER;
  }

  requireMailServer(): void {
    if (this.#transport) return;
    throw new ChartwrenError(
      'mail_unset',
      `This server cannot send e-mail yet. Whoever runs it must set ${settingName('smtpUrl')}.`,
    );
  }

  send(mail: Mail): void {
    this.db.run(
      `INSERT INTO outgoing_mail (message, due_at, expires_at)
       VALUES (@message, @now, @expiresAt)`,
      {
        message: this.cipher.seal(mail),
        now: Date.now(),
        expiresAt: dayjs().add(LIMITS.emailCode.minutes, 'minute').valueOf(),
      },
    );
    this.db.afterCommit(() => this.#wakeIn(0));
  }

  start(): void {
    this.#wakeIn(0);
  }

  /** Mail that is under way stays queued, and may be sent twice. */
  stop(): void {
    this.#stopped = true;
    clearTimeout(this.#timer);
    this.#transport?.close();
  }

  #wakeIn(ms: number): void {
    clearTimeout(this.#timer);
    if (this.#stopped || this.#sending) return;
    this.#timer = setTimeout(() => void this.#work(), ms);
  }

  async #work(): Promise<void> {
    this.#sending = true;
    const pause = await this.#sendNext().catch((err: unknown) => {
      this.log.error({ err }, 'The mail queue could not be updated');
      return LONGEST_RETRY_MS;
    });
    this.#sending = false;
    if (pause !== undefined) this.#wakeIn(pause);
  }

  /** Resolves to the time until there is more to do, if anything is queued. */
  async #sendNext(): Promise<number | undefined> {
    const next = this.db.get<Queued>(
      `SELECT id, message, tries, due_at AS dueAt FROM outgoing_mail
       WHERE expires_at > @now ORDER BY due_at, id LIMIT 1`,
      { now: Date.now() },
    );
    if (!next || !this.#transport) return undefined;
    if (next.dueAt > Date.now()) return next.dueAt - Date.now();

    const sent = await this.#transport
      .sendMail({ ...this.cipher.open<Mail>(next.message), from: this.#from })
      .then(
        () => true,
        (err: unknown) => {
          this.log.warn({ err }, 'Mail was not sent, and will be retried');
          return false;
        },
      );
    if (this.#stopped) return undefined;
    if (sent) this.db.run('DELETE FROM outgoing_mail WHERE id = @id', next);
    else this.#postpone(next);
    return 0;
  }

  #postpone({ id, tries }: Queued): void {
    const pause = Math.min(FIRST_RETRY_MS * 2 ** tries, LONGEST_RETRY_MS);
    this.db.run(
      'UPDATE outgoing_mail SET tries = tries + 1, due_at = @dueAt WHERE id = @id',
      { id, dueAt: Date.now() + pause },
    );
  }
}
