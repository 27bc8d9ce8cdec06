const MILLIGRAMS: Record<string, number> = { mcg: 0.001, mg: 1, g: 1000 };

const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const MASS = new RegExp(
  String.raw`(?<![\d.,])(${NUMBER}(?:(?:[/-]| to | or )${NUMBER})*) ?(mcg|mg|g)\b(?! ?(?:/|per) ?kg)`,
  'i',
);

/** Each figure of the first mass in a text, in mg: "5/325 mg" has two. */
export function milligramsIn(text: string): number[] {
  const [, figures = '', unit = ''] = MASS.exec(text) ?? [];
  const scale = MILLIGRAMS[unit.toLowerCase()] ?? 1;
  const numbers = figures.replaceAll(',', '').match(/[\d.]+/g) ?? [];
  return numbers.map((figure) => Number(figure) * scale);
}
