import { expect, it } from 'vitest';
import { exportHtml, exportText } from './exportNote';

const TYPED = `<img src=x onerror="alert(1)"> **bold** & 'quotes' =SUM(A1)`;
const code = (value, state) => ({
  system: 'ICD-10-CM',
  code: value,
  label: 'Label',
  state,
});
const VISIT = {
  note: {
    notices: ['About 30 s of audio was lost.'],
    sections: [
      {
        key: 'plan',
        title: 'Plan',
        order: 1,
        body: '1. Gout\n• Rest.\n\n2. Acne\n• Wash.\n\nFollow-up:\n• In 1 week.',
      },
      { key: 'story', title: 'Story', order: 0, body: TYPED },
    ],
  },
  status: 'draft',
  patientLabel: '<PT-0042>',
  date: 'Jan 7, 2027',
  codes: [
    code('M10.9', 'accepted'),
    code('L70.0', 'rejected'),
    code('R52', 'suggested'),
  ],
};

it('copies the sections in order, then notices, accepted codes and addenda', () => {
  const addenda = [{ date: 'Jan 9, 2027', text: 'Called back.' }];
  const text = exportText({ ...VISIT, status: 'synced', addenda });

  expect(text).toMatch(
    /^Visit note\nPatient: <PT-0042>\nDate: Jan 7, 2027\n\nStory\n/,
  );
  expect(text).toContain(TYPED);
  expect(text).toMatch(
    /was lost\.\n\nCodes\nICD-10-CM M10\.9: Label\n\nAddendum, Jan 9, 2027\nCalled back\.$/,
  );
});

it.each([exportText, exportHtml])('marks only a draft as one (%#)', (write) => {
  expect(write(VISIT)).toMatch(/^DRAFT|>DRAFT</);
  expect(write(VISIT, { sectionKey: 'plan' })).toMatch(/^DRAFT|>DRAFT</);
  expect(write({ ...VISIT, status: 'final' })).not.toContain('DRAFT');
});

it('copies one problem without its neighbours', () => {
  const final = { ...VISIT, status: 'final' };

  expect(exportText(final, { sectionKey: 'plan', problem: 1 })).toBe(
    '2. Acne\n• Wash.',
  );
  expect(() => exportText(final, { sectionKey: 'plan', problem: 2 })).toThrow(
    'no such part',
  );
});

it('prints typed markup as text', () => {
  const html = exportHtml(VISIT);

  expect(html).toContain(
    '&lt;img src=x onerror=&quot;alert(1)&quot;&gt; **bold** &amp; &#39;quotes&#39;',
  );
  expect(html).not.toMatch(/<img|<PT|L70|R52/);
});
