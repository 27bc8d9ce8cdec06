import { SOAP_TEMPLATE } from '@chartwren/core';
import { expect, test } from 'vitest';
import { noteFrom } from '../../../test/support/labelledTalk';
import { respelledNote } from './respelledNote';

test('a plan that the template has no section for is respelled too', () => {
  const note = noteFrom(
    'D Continue the metoprolol.\n> 1 plan Continue metoprolol.',
    { ...SOAP_TEMPLATE, sections: SOAP_TEMPLATE.sections.slice(0, 1) },
  );
  expect(note.assessmentPlan).toContain('metoprolol');

  const moved = respelledNote(note, new Map([['metoprolol', 'metropolol']]));
  expect(JSON.stringify(moved)).not.toContain('metoprolol');
});
