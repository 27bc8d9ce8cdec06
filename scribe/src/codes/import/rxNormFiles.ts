import { eachLine, refusal, type Parsed, type TextFile } from './parsed';

/** For each term type that is kept, the relation that leads to its ingredients. */
const TOWARD_INGREDIENTS = new Map([
  ['IN', ''],
  ['PIN', 'form_of'],
  ['MIN', 'has_part'],
  ['BN', 'tradename_of'],
  ['SCDC', 'has_ingredient'],
  ['SCD', 'consists_of'],
  ['SBD', 'tradename_of'],
  ['GPCK', 'contains'],
  ['BPCK', 'contains'],
]);
const LONGEST_CHAIN = 5;
/** A whole release has next to no loose ends. */
const MOST_LOOSE = 0.01;

interface Concept {
  code: string;
  label: string;
  type: string;
  next: string[];
}

/** Each field of an RRF row ends with a bar, the last one too. */
function eachRow(
  file: TextFile,
  fieldCount: number,
  read: (fields: string[]) => void,
): Promise<void> {
  return eachLine(file, (line, number) => {
    const fields = line.split('|');
    if (fields.length !== fieldCount + 1) {
      throw refusal(
        file,
        `is damaged or not an RxNorm file: see line ${number}`,
      );
    }
    read(fields);
  });
}

function ingredientsOf(
  code: string,
  concepts: Map<string, Concept>,
  depth = 0,
): string[] {
  const concept = concepts.get(code);
  if (!concept || depth > LONGEST_CHAIN) return [];
  if (concept.type === 'IN') return [code];
  const all = concept.next.flatMap((it) =>
    ingredientsOf(it, concepts, depth + 1),
  );
  return [...new Set(all)];
}

export async function readRxNormFiles(
  names: TextFile,
  relations: TextFile,
  edition: string,
): Promise<Parsed> {
  const concepts = new Map<string, Concept>();
  const named = new Set<string>();
  await eachRow(names, 18, (fields) => {
    const { 0: code = '', 11: source, 12: type = '', 14: label = '' } = fields;
    named.add(code);
    const isKept = source === 'RXNORM' && fields[16] === 'N';
    if (isKept && TOWARD_INGREDIENTS.has(type)) {
      concepts.set(code, { code, label, type, next: [] });
    }
  });

  const unnamed = new Set<string>();
  // A row reads RXCUI2 RELA RXCUI1.
  await eachRow(relations, 16, ({ 0: to = '', 4: from = '', 7: relation }) => {
    if (from && !named.has(from)) unnamed.add(from);
    const concept = concepts.get(from);
    if (concept && relation === TOWARD_INGREDIENTS.get(concept.type)) {
      concept.next.push(to);
    }
  });
  if (unnamed.size > named.size * MOST_LOOSE) {
    throw refusal(
      names,
      `is partial: it lacks ${unnamed.size} related concepts`,
    );
  }

  const codes = Array.from(concepts.values(), ({ code, label, type }) => {
    const parts = ingredientsOf(code, concepts).sort().join(' ');
    return { code, label, type, parts };
  });
  const products = codes.filter(({ type }) => type === 'SCD' || type === 'SBD');
  const loose = products.filter(({ parts }) => !parts).length;
  if (loose > products.length * MOST_LOOSE) {
    throw refusal(
      relations,
      `is partial: ${loose} products have no ingredient`,
    );
  }
  // A component is a link in the chain, and nothing that can be prescribed.
  const kept = codes.filter(({ type }) => type !== 'SCDC');
  return { kind: 'rxnorm', edition, entries: kept.length, codes: kept };
}
