import type { ListEdit, NoteLists } from './note';

function sameItem(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

/** Only the last word on each item is kept. */
export function mergeListEdits(edits: ListEdit[]): ListEdit[] {
  return edits.filter(
    ({ list, item }, index) =>
      !edits
        .slice(index + 1)
        .some((later) => later.list === list && sameItem(later.item, item)),
  );
}

export function editedLists(lists: NoteLists, edits: ListEdit[]): NoteLists {
  const { problems, allergies, medications, familyHistory } = lists;
  const edited = { problems, allergies, medications, familyHistory };
  for (const { list, action, item } of edits) {
    const others = edited[list].filter((other) => !sameItem(other, item));
    if (action === 'remove') edited[list] = others;
    else if (others.length === edited[list].length) {
      edited[list] = [...others, item];
    }
  }
  return edited;
}
