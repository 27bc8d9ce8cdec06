import { applyDecision, ChartwrenError, type Decision } from '@chartwren/core';
import { searchCodes } from '@chartwren/scribe/codes/search';
import type { Terminology } from '@chartwren/scribe/codes/terminology';
import { withConflicts } from '@chartwren/scribe/codes/validity';
import type { Handlers } from '../http/handler';
import type { Visits } from '../visits/visits';

export function codeHandlers(
  visits: Visits,
  terminology: Terminology,
): Handlers {
  /** An added code's label comes from the table, whatever the client sent. */
  function checked(decision: Decision, date: string): Decision {
    if (decision.type !== 'addCode') return decision;
    const { system, code } = decision;
    const entry = terminology.entry(system, code, date);
    if (entry) return { ...decision, ...entry };
    throw new ChartwrenError(
      'invalid_input',
      `${code} is not a valid ${system} code on ${date} in the tables in use.`,
    );
  }

  return {
    decideSuggestion: ({ params, body }, caller) =>
      visits.changeSuggestions(caller, params.id, (current, { localDate }) => {
        const { codes, insights } = applyDecision(
          current,
          checked(body, localDate),
        );
        return body.type === 'insight'
          ? { codes, insights }
          : { codes: withConflicts(codes, localDate, terminology), insights };
      }),
    searchCodes: ({ query }) => ({ codes: searchCodes(query, terminology) }),
    listCodeTables: ({ query }) => ({ tables: terminology.tables(query.date) }),
  };
}
