/** The list with `record` in place of its earlier self, or else at the end. */
export function upsert<T extends { id: string }>(list: T[], record: T): T[] {
  return list.some(({ id }) => id === record.id)
    ? list.map((other) => (other.id === record.id ? record : other))
    : [...list, record];
}
