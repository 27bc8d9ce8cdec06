import type { Fact } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { findDrugs } from '../../drugs/lexicon';
import { withoutStop } from '../../text/words';

export interface Allergy {
  /** A side effect is an `intolerance`; `denied` is "not allergic to it". */
  status: 'allergy' | 'intolerance' | 'denied' | 'noneKnown';
  /** Empty for `noneKnown`. */
  substance: string;
  reaction: string | null;
  /** The patient or clinician was unsure of it. */
  uncertain: boolean;
  fact: Fact;
}

const NONE_KNOWN =
  /^(?:nkd?a|none(?: known)?\.?$|(?:no|denies) (?:(?:any|known|other|drug|medication|medicine|food|environmental|history of|or|and),? )*(?:allerg(?:ies|y)(?! to (?!any|med|drug))|adverse|reactions?$))/i;
const TO_SUBSTANCE =
  /\b(?:allerg(?:ic|y|ies)(?: reaction)?|intoleran(?:ce|t)|anaphylaxis|(?:adverse )?reaction|side effects?|(?:has )?tolerate[sd](?= ))(?: (?:to|of|from|with))? (?<!(?:allerg\w+|reaction|effects?|anaphylaxis|intoleran\w+) )/i;
const AFTER_SUBSTANCE =
  /^(?:(?:no|has an?|possible|known|history of) )*(.+?) (?:allergy|allergies|intolerance)\b/i;
const SIDE_EFFECT =
  /^(?!allergic to).*(?:intoleran|side effect|adverse)|not (?:an? |a true )?allergy/i;
const SUBSTANCE_END =
  /[;:]| - |,? (?:which|with|causes?|caused|gives?|gave|as an?|since|in|but|because|per|without|not|unsure|name|confirmed)\b/i;
/** In a list item, "(intolerance: nausea)". */
const REACTION = /\((?:possible:? ?)?(?:intolerance:? ?)?([^)]*)\)/;
const BETWEEN_ITEMS = /(?:,? (?:and|or) |, )(?![^(]*\))/;

function substances(phrase: string) {
  const masked = phrase.replace(/\([^)]*\)/g, (aside) =>
    '_'.repeat(aside.length),
  );
  const end = SUBSTANCE_END.exec(masked)?.index ?? phrase.length;
  const trailing =
    /^(?::| - |,? (?:which )?(?:with|causes?|caused|gives?|gave)) ?(.+)/.exec(
      phrase.slice(end),
    );
  return phrase
    .slice(0, end)
    .split(BETWEEN_ITEMS)
    .map((item) => ({
      substance: withoutStop(item.replace(/\(.*/, '')),
      reaction: (REACTION.exec(item)?.[1] ?? trailing?.[1]) || null,
    }))
    .filter(({ substance }) => /\p{L}/u.test(substance));
}

function readFact(fact: Fact): Allergy[] {
  const text = withoutStop(fact.text).replace(
    /^No .*allergies (?:other than|except|besides) /i,
    'Allergic to ',
  );
  const isListed = fact.kind === 'allergy';
  if (isListed && NONE_KNOWN.test(text) && findDrugs(text).length === 0) {
    const none = { substance: '', reaction: null, uncertain: false };
    return [{ status: 'noneKnown', ...none, fact }];
  }
  if (
    /(?:status|allergies) unknown|^unsure (?:whether|if|of)|^unknown/i.test(
      text,
    )
  )
    return [];
  if (!isListed && !/allerg|intoleran|anaphyla/i.test(text)) return [];

  const opening = TO_SUBSTANCE.exec(text);
  const phrase = opening
    ? text.slice(opening.index + opening[0].length)
    : text.replace(AFTER_SUBSTANCE, '$1');
  const start = Math.max(
    0,
    text.indexOf(phrase.split(' ')[0] ?? '', opening?.index),
  );
  const context = contextAt(text, start, start + 1);
  if (context.other || context.conditional) return [];
  const denied = context.negated || /tolerate/i.test(opening?.[0] ?? '');
  const harm = SIDE_EFFECT.test(text) ? 'intolerance' : 'allergy';
  return substances(phrase)
    .filter(({ substance }) => isListed || findDrugs(substance)[0]?.start === 0)
    .map((item) => ({
      status: denied ? 'denied' : harm,
      ...item,
      uncertain: context.uncertain || /\bunsure\b/.test(text),
      fact,
    }));
}

/** Each substance once: the later statement about it stands. */
export function readAllergies(facts: Fact[]): Allergy[] {
  const bySubstance = new Map<string, Allergy>();
  for (const allergy of facts.flatMap(readFact)) {
    const key = allergy.substance.toLowerCase().replace(/(?: drug)?s?$/, '');
    const reaction = allergy.reaction ?? bySubstance.get(key)?.reaction ?? null;
    bySubstance.set(key, { ...allergy, reaction });
  }
  return [...bySubstance.values()];
}
