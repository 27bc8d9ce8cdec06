import { describe, expect, it } from 'vitest';
import { factKindSchema, type FactKind } from '../notes/fact';
import { placeFacts, uncollectedTopics } from './placeFacts';
import { READY_TEMPLATES } from './readyTemplates';
import { understandSection } from './understandSection';

const fact = (kind: FactKind, text: string, problem: string | null = null) => ({
  kind,
  text,
  problem,
});

function template(...written: string[]) {
  const sections = written.map((words, order) => {
    const [title = '', instruction = ''] = words.split(' | ');
    return { key: title, title, instruction, order };
  });
  return { sections };
}

function homes(written: string[], placed: ReturnType<typeof fact>) {
  return placeFacts(template(...written), [placed])
    .sections.filter(({ facts }) => facts.length > 0)
    .map(({ section }) => section.title);
}

const SOAP = ['Subjective', 'Objective', 'Assessment & Plan'];

describe('placing facts', () => {
  it.each<[string, FactKind, string, string]>([
    ['Vitals', 'exam', 'Pulse 88.', 'Pedal pulses are strong.'],
    ['PSH', 'history', 'Appendectomy at age 12.', 'History of asthma.'],
    ['Imaging', 'result', 'CT shows a stone.', 'Creatinine 1.2.'],
    ['Bloods', 'result', 'Creatinine 1.2.', 'EKG is normal.'],
    ['Orders', 'plan', 'Order a lipid panel.', 'Start aspirin 81 mg daily.'],
    [
      'Orders',
      'plan',
      'Schedule a mammogram.',
      'Advised to check the feet daily.',
    ],
    ['Rx', 'plan', 'Stop ibuprofen.', 'Continue physical therapy.'],
    ['F/U', 'plan', 'Follow up in 2 weeks.', 'Return to work on Monday.'],
    [
      'Safety netting',
      'plan',
      'Return if fever develops.',
      'Return in 2 weeks.',
    ],
    ['Smoking', 'social', 'Smokes 1 pack daily.', 'Smokes marijuana.'],
    ['MSE', 'exam', 'Flat affect.', 'Lungs clear.'],
    ['Diabetes', 'story', 'Diabetic diet is going well.', 'Knee hurts.'],
  ])('gives %s its own %s, and leaves the rest', (title, kind, own, other) => {
    expect(homes([...SOAP, title], fact(kind, own))).toEqual([title]);
    expect(SOAP).toContain(homes([...SOAP, title], fact(kind, other))[0]);
  });

  it('prefers the section that collects less', () => {
    const sections = ['Allergies | And current medications.', 'Meds'];
    expect(homes(sections, fact('medication', 'Takes aspirin.'))).toEqual([
      'Meds',
    ]);
  });

  it('tells two exams apart by the words of their titles', () => {
    const sections = ['Left knee exam', 'Right knee exam', 'General exam'];
    expect(homes(sections, fact('exam', 'Right knee is swollen.'))).toEqual([
      'Right knee exam',
    ]);
    expect(homes(sections, fact('exam', 'Lungs clear.'))).toEqual([
      'General exam',
    ]);
  });

  it('repeats a diagnosis in a summary, without taking it from the assessment', () => {
    expect(homes(['Summary', ...SOAP], fact('diagnosis', '', 'Gout'))).toEqual([
      'Summary',
      'Assessment & Plan',
    ]);
  });

  it('hands back what no section wants, with the nearest section', () => {
    const allergy = fact('allergy', 'Allergic to sulfa.');
    const vitals = fact('exam', 'Pulse 88.');
    const sections = template(
      'Sign-off | "Reviewed."',
      'Plan',
      'Exam | Omit vital signs.',
      'Meds',
    );
    expect(placeFacts(sections, [allergy, vitals]).unplaced).toEqual([
      { fact: allergy, sectionKey: 'Meds' },
      { fact: vitals, sectionKey: 'Exam' },
    ]);
  });

  it('lists the sections by their order', () => {
    const sections = template(...SOAP).sections.reverse();
    expect(
      placeFacts({ sections }, []).sections.map(({ section }) => section.title),
    ).toEqual(SOAP);
  });
});

describe.each(READY_TEMPLATES)('the ready template $name', ({ sections }) => {
  it('has a place for every kind of fact', () => {
    const facts = factKindSchema.options.map((kind) =>
      fact(kind, 'Something.'),
    );
    expect(placeFacts({ sections }, facts).unplaced).toEqual([]);
    expect(uncollectedTopics(sections)).toEqual([]);
  });

  it('asks for nothing that cannot be followed', () => {
    expect(
      sections.flatMap((section) => understandSection(section).unfollowed),
    ).toEqual([]);
  });
});
