import { basename } from 'node:path';
import {
  ChartwrenError,
  parseTemplateFile,
  SOAP_TEMPLATE,
  type NoteTemplate,
  type Utterance,
} from '@chartwren/core';
import { openTerminology } from '@chartwren/scribe/codes/terminology';
import { createReader, readAll } from '@chartwren/scribe/findings/reader';
import {
  findingsOf,
  readingNotices,
  type Reading,
} from '@chartwren/scribe/findings/step';
import { NO_HISTORY } from '@chartwren/scribe/history';
import { draftNote } from '@chartwren/scribe/note/draftNote';
import { prepareReview } from '@chartwren/scribe/prepareReview';
import { ReadAlong } from '@chartwren/scribe/readAlong';
import { reviewNote } from '@chartwren/scribe/review';
import { lazy } from '@chartwren/scribe/tables';
import { parseTranscript } from '@chartwren/scribe/text/parseTranscript';
import { loadThreadedWriter } from '@chartwren/scribe/threadedWriter';
import { todayIn } from '../../timeZones';
import { rehearsal } from '../../work/rehearsal';
import { eachFile, stopwatch, type Workbench } from './eachFile';
import { isRecording, readBytes, textOf } from './input';
import { noteAsJson, noteAsText, type WrittenNote } from './noteOutput';
import { openRecording } from './transcribeFiles';

async function readTemplate(file: string | undefined): Promise<NoteTemplate> {
  if (file === undefined) return SOAP_TEMPLATE;
  try {
    return parseTemplateFile(textOf(await readBytes(file)));
  } catch (error) {
    if (!(error instanceof ChartwrenError)) throw error;
    throw new ChartwrenError(error.code, `Template ${file}: ${error.message}`);
  }
}

const readTables = lazy(() => {
  prepareReview();
  return rehearsal();
});

interface Talk {
  utterances: Utterance[];
  audioSeconds: number;
  read: (onProgress: (share: number) => void) => Promise<Reading[]>;
}

async function typedTalk(bytes: Uint8Array, bench: Workbench): Promise<Talk> {
  const utterances = parseTranscript(textOf(bytes));
  const writer = await bench.models.writer();
  return {
    utterances,
    audioSeconds: 0,
    read: (onProgress) => readAll(writer, utterances, onProgress),
  };
}

async function heardTalk(
  file: string,
  bytes: Uint8Array,
  bench: Workbench,
): Promise<Talk> {
  const hear = await openRecording(file, bytes);
  const [, writer] = await bench.models.both(loadThreadedWriter);
  const along = new ReadAlong(createReader(writer));
  const heard = await hear(bench, (talk) => {
    if (talk.length === 0) return;
    along.follow(talk);
    // By the first words, the encoder has windows enough to go on with.
    readTables();
  });
  return {
    ...heard,
    read: (onProgress) => along.finish(heard.utterances, onProgress),
  };
}

export function writeNotes(
  files: string[],
  options: { template?: string; json?: true },
): Promise<void> {
  const chosenTemplate = lazy(() => readTemplate(options.template));
  const terminology = openTerminology();

  async function work(file: string, bench: Workbench): Promise<WrittenNote> {
    const elapsed = stopwatch();
    const template = await chosenTemplate();
    const bytes = await readBytes(file);
    const { utterances, audioSeconds, read } = isRecording(file, bytes)
      ? await heardTalk(file, bytes, bench)
      : await typedTalk(bytes, bench);
    const transcriptMs = elapsed();

    const label = `Writing the note for ${basename(file)}`;
    const readings = await read((share) =>
      bench.bars.show({ label, done: 100 * share, total: 100 }),
    );
    const note = draftNote({
      utterances,
      template,
      findings: findingsOf(readings),
      notices: readingNotices(readings),
    });
    const visit = { note, utterances, date: todayIn() };
    return {
      file,
      ...visit,
      ...reviewNote({ ...visit, history: NO_HISTORY, terminology }),
      timings: { audioSeconds, transcriptMs, totalMs: elapsed() },
    };
  }

  const { json } = options;
  return eachFile(files, {
    json,
    work,
    asText: noteAsText,
    asJson: noteAsJson,
  });
}
