import { describe, expect, it } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { READY_TEMPLATES } from './readyTemplates';
import { parseTemplateFile, templateFileText } from './templateFile';

const parse = (value: unknown) => parseTemplateFile(JSON.stringify(value));
const titles = (value: unknown) =>
  parse(value).sections.map(({ title }) => title);

describe('a template file', () => {
  it.each(READY_TEMPLATES)('gives back the exported $name', (template) => {
    const owned = { ...template, id: 'mine', isDefault: true };
    const text = templateFileText(owned);
    expect(text).not.toContain('isDefault');
    expect(parseTemplateFile(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(
      template,
    );
  });

  it('needs only titles, and ignores what it does not know', () => {
    expect(
      parse({
        Name: ' Mine ',
        userId: 'u',
        Sections: [{ Title: 'Plan', instruction: null, colour: 1 }, 'Exam'],
      }),
    ).toEqual({
      name: 'Mine',
      sections: [
        { key: 'section1', title: 'Plan', instruction: '', order: 0 },
        { key: 'section2', title: 'Exam', instruction: '', order: 1 },
      ],
    });
  });

  it('follows the order, however it is counted', () => {
    const sections = [
      { title: 'B', order: '10' },
      { title: 'C' },
      { title: 'A', order: 2 },
    ];
    expect(titles({ sections })).toEqual(['A', 'B', 'C']);
  });

  it('tells apart sections that share a key', () => {
    const { sections } = parse([
      { key: 'a', title: 'A' },
      { key: 'a', title: 'B' },
    ]);
    expect(new Set(sections.map(({ key }) => key)).size).toBe(2);
  });

  it("keeps the clinician's choices", () => {
    const override = { topics: ['sleep'], layout: 'list' };
    expect(
      parse([{ title: 'Nights', override }]).sections[0]?.override,
    ).toEqual(override);
  });

  it.each([
    [' \n', /is empty/],
    ['{"name": "A",}', /not valid JSON/],
    ['{\0}\0', /UTF-8/],
    ['{"name": "A"}', /list named "sections"/],
    ['7', /list named "sections"/],
    ['{"sections": []}', /1 to 20 sections/],
    [JSON.stringify(Array(21).fill('Plan')), /1 to 20 sections/],
    ['["Plan", {"instruction": "x"}]', /Section 2: Give the section a title/],
    [
      '[{"title": "Plan", "order": "first"}]',
      /Section 1: "order" must be a number/,
    ],
  ])('names what is wrong with %j', (text, cause) => {
    expect(() => parseTemplateFile(text)).toThrow(cause);
  });

  it('survives damage', async () => {
    await survivesMutations(
      READY_TEMPLATES.slice(0, 2).map(templateFileText),
      parseTemplateFile,
    );
  });
});
