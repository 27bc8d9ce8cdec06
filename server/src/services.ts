import { openTerminology } from '@chartwren/scribe/codes/terminology';
import { assertCodesValid } from '@chartwren/scribe/codes/validity';
import { mendDrugNames } from '@chartwren/scribe/drugs/mender';
import { reviewNote } from '@chartwren/scribe/review';
import type { Router } from 'express';
import { accountHandlers } from './accounts/accountHandlers';
import { emailCodeHandlers } from './accounts/emailCodeHandlers';
import { secondFactorHandlers } from './accounts/secondFactorHandlers';
import { Sessions } from './accounts/sessions';
import { accessLogHandlers } from './audit/accessLog';
import { AuditLog } from './audit/auditLog';
import { briefHandlers } from './briefs/briefHandlers';
import { findBrief } from './briefs/briefRows';
import { patientHistory } from './briefs/patientHistory';
import { codeHandlers } from './codes/codeHandlers';
import { TableUpdates } from './codes/tableUpdates';
import { dictationHandlers } from './dictations/dictationHandlers';
import { findDictation } from './dictations/dictationRows';
import { takeHeard } from './dictations/dictationText';
import { takeHandlers } from './dictations/takeHandlers';
import { documentHandlers } from './documents/documentHandlers';
import { reviewWarmUp } from './codes/warmUp';
import { createEmr, syncLinks } from './emr/emr';
import { exportHandlers } from './exports/exportHandlers';
import type { Handlers } from './http/handler';
import type { Log } from './log';
import { MailQueue } from './mail/mailQueue';
import { phraseHandlers } from './phrases/phraseHandlers';
import { AudioFiles } from './recordings/audioFiles';
import { Recordings } from './recordings/recordings';
import { SpeechWork } from './recordings/speechWork';
import type { Settings } from './settings';
import { Changes } from './storage/changes';
import { expiredRowSweeper } from './storage/expiry';
import type { Owner } from './storage/owner';
import type { Storage } from './storage/storage';
import { templateHandlers } from './templates/templateHandlers';
import { templateOrDefault } from './templates/templateRows';
import { HistoryWork } from './visits/historyWork';
import type { VisitLinks } from './visits/links';
import { noteHandlers } from './visits/noteHandlers';
import { NoteWork } from './visits/noteWork';
import { recordingHandlers } from './visits/recordingHandlers';
import { visitHandlers } from './visits/visitHandlers';
import { findVisit } from './visits/visitRows';
import { Visits } from './visits/visits';
import type { StepRunner } from './work/steps';
import { WorkLoop } from './work/workLoop';

export interface Foundation {
  settings: Settings;
  log: Log;
  storage: Storage;
  runner: StepRunner;
  /** The server's public URL. */
  address: () => string;
}

/** Started once the server listens, and stopped before the database closes. */
export interface Background {
  start(): void;
  stop(): void | Promise<void>;
}

interface Links extends VisitLinks {
  dictationHeard(owner: Owner, id: string): void;
  /** For the access log. */
  patientLabel(owner: Owner, recordId: string): string | null;
}

export type Services = ReturnType<typeof createServices>;

/** Builds each subject, and joins them up. */
export function createServices(foundation: Foundation) {
  const { settings, log, storage, runner } = foundation;
  const { db, serverCipher } = storage;
  const changes = new Changes();
  const auditLog = new AuditLog(db, serverCipher);
  const mail = new MailQueue(db, serverCipher, log, settings);
  const audioFiles = new AudioFiles(db, settings.dataFolder);
  const recordings = new Recordings(audioFiles, changes, (owner, id): void =>
    speechWork.forgetMissingFiles(owner, id),
  );
  const terminology = openTerminology(settings.codesFolder);

  const links: Links = {
    template: templateOrDefault,
    dictationHeard: (owner, id) => takeHeard(owner, changes, id),
    patientLabel: (owner, id) =>
      findVisit(owner, id)?.patient.displayLabel ??
      findBrief(owner, id)?.patientLabel ??
      findDictation(owner, id)?.dictation.patient?.displayLabel ??
      null,
    mend: (text, knownDrugs) =>
      mendDrugNames(text, { knownDrugs, terminology }),
    review: (input) => reviewNote({ ...input, terminology }),
    reviewFailed: (err) => log.error({ err }, 'A note could not be reviewed'),
    requireValidCodes: (codes, date) =>
      assertCodesValid(codes, date, terminology),
    history: (owner, visit) => patientHistory(charts, owner, visit),
    ...syncLinks,
  };
  const visits = new Visits(links);
  const sessions = new Sessions(
    storage,
    auditLog,
    (owner) => links.template(owner).id,
  );
  const shared = {
    ...foundation,
    ...storage,
    changes,
    auditLog,
    mail,
    audioFiles,
    recordings,
    links,
    visits,
    sessions,
  };

  const noteWork = new NoteWork(storage, changes, links);
  const speechWork = new SpeechWork(storage, audioFiles, changes, {
    visit: noteWork,
    dictation: { heard: (owner, id) => links.dictationHeard(owner, id) },
  });
  const sources = [new HistoryWork(storage, links), noteWork, speechWork];
  const work = new WorkLoop(sources, runner, log);
  changes.onWork(() => work.wake());

  const emr = createEmr(shared);
  const charts = { visits, connections: emr.connections };

  const handlers: Handlers = {
    ...emr.handlers,
    ...briefHandlers(charts),
    ...emailCodeHandlers(shared),
    ...secondFactorHandlers(sessions),
    ...exportHandlers(visits),
    ...accountHandlers(sessions, {
      before: (owner) => emr.connections.disconnect(owner),
      after: (owner) => {
        audioFiles.sweep();
        visits.search.forget(owner);
        work.wake();
      },
    }),
    ...accessLogHandlers((owner, id) => links.patientLabel(owner, id)),
    ...recordingHandlers(shared),
    ...visitHandlers(shared),
    ...noteHandlers(shared),
    ...templateHandlers,
    ...phraseHandlers,
    ...dictationHandlers(shared),
    ...takeHandlers(shared),
    ...documentHandlers(shared),
    ...codeHandlers(visits, terminology),
  };

  /** Pages that a browser opens, outside the API. */
  const pages: Router[] = [emr.pages];

  const background: Background[] = [
    mail,
    work,
    expiredRowSweeper(db, log),
    new TableUpdates(terminology, settings, log),
    reviewWarmUp(),
  ];

  return { ...shared, handlers, pages, background };
}
