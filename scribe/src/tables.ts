import { readFileSync } from 'node:fs';
import { dataFile } from './dataFile';

/** Builds a value on first use, so that importing a module reads no file. */
export function lazy<T extends object>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}

/** Keeps each answer for as long as the returned function lives. */
export function askedOnce<T>(read: (key: string) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => {
    if (!known.has(key)) known.set(key, read(key));
    return known.get(key) as T;
  };
}

/** The rows of a tab-separated data file, less its `#` comments. */
export function readTable<Column extends string>(
  path: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  return readFileSync(dataFile(path), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => {
      const cells = line.split('\t');
      const named = columns.map((column, at) => [column, cells[at] ?? '']);
      return Object.fromEntries(named) as Record<Column, string>;
    });
}

/** The items of a cell that holds a list. */
export function items(cell: string, separator = ','): string[] {
  return cell ? cell.split(separator) : [];
}
