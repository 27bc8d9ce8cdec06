import { basename } from 'node:path';
import {
  ChartwrenError,
  parseTemplateFile,
  SOAP_TEMPLATE,
  type NoteTemplate,
} from '@chartwren/core';
import { openTerminology } from '@chartwren/scribe/codes/terminology';
import { readAll } from '@chartwren/scribe/findings/reader';
import { findingsOf, readingNotices } from '@chartwren/scribe/findings/step';
import { NO_HISTORY } from '@chartwren/scribe/history';
import { draftNote } from '@chartwren/scribe/note/draftNote';
import { prepareReview } from '@chartwren/scribe/prepareReview';
import { reviewNote } from '@chartwren/scribe/review';
import { lazy } from '@chartwren/scribe/tables';
import { parseTranscript } from '@chartwren/scribe/text/parseTranscript';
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

/** The file's utterances, and the writer that is to read them. */
async function readTalk(file: string, bench: Workbench) {
  const bytes = await readBytes(file);
  if (!isRecording(file, bytes)) {
    const utterances = parseTranscript(textOf(bytes));
    return { utterances, audioSeconds: 0, writer: await bench.models.writer() };
  }
  const hear = await openRecording(file, bytes);
  const [, writer] = await bench.models.both();
  // By the first words, the encoder has windows enough to go on with.
  const heard = await hear(bench, (talk) => talk.length > 0 && readTables());
  return { ...heard, writer };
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
    const { utterances, audioSeconds, writer } = await readTalk(file, bench);
    const transcriptMs = elapsed();

    const label = `Writing the note for ${basename(file)}`;
    const readings = await readAll(writer, utterances, (share) =>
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
