import { SOAP_TEMPLATE } from '@chartwren/core';
import { expect, test } from 'vitest';
import { STARTER } from '../../../test/support/reviewed';
import { turnsOf } from '../../../test/support/visitScript';
import { speak } from '../../../test/support/voice';
import { readAll } from '../findings/reader';
import { findingsOf } from '../findings/step';
import { NO_HISTORY } from '../history';
import { draftNote } from '../note/draftNote';
import { reviewNote } from '../review';
import { openListener, openWriter } from '../scribe';
import { findDrugs } from './lexicon';

const SCRIPT = turnsOf(`
  D Which medicines are you taking?
  P I take hydroxyzine at night. I take hydralazine three times a day.
  D Anything else?
  P I take clonidine twice a day.
  D For the panic attacks, we will start Klonopin, one milligram at night.`);

test('look-alike drugs keep their names in transcript, note and codes', async () => {
  const listener = await openListener({});
  const { utterances } = await listener.step({
    checkpoint: null,
    pieces: [{ segment: 0, format: 'pcm', bytes: await speak(SCRIPT) }],
    final: true,
    mode: 'visit',
  });
  const findings = findingsOf(await readAll(await openWriter({}), utterances));
  const note = draftNote({ utterances, findings, template: SOAP_TEMPLATE });
  const { codes } = reviewNote({
    note,
    utterances,
    history: NO_HISTORY,
    date: '2027-01-15',
    terminology: STARTER,
  });

  const spoken = ['clonazepam', 'clonidine', 'hydralazine', 'hydroxyzine'];
  const named = (texts) =>
    texts
      .flatMap(findDrugs)
      .flatMap(({ ingredients }) => ingredients)
      .sort();
  const heard = utterances.map(({ text }) => text);
  expect(named(heard), heard.join(' ')).toEqual(spoken);
  expect(named(note.medications)).toEqual(spoken);
  expect(named(codes.map(({ label }) => label))).toEqual(spoken);
});
