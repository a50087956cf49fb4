import * as v from 'valibot';

import { readKey, type Decoded, type Storage } from './read-key';
import type { Schema } from './schemas';

/** Small pages keep an answer's writes under 64 KB, and far from Android's 2 MB read limit. */
const PAGE_ROWS = 100;
const PAGE_CHARACTERS = 20_000;

export interface TableSpec<Row> {
  name: string;
  schema: () => Schema<Row>;
  /** Of two rows with one key, the later replaces the earlier. */
  keyOf: (row: Row) => string;
  /** A log keeps its order, so new rows go only on its last page, and never on a damaged one. */
  isLog: boolean;
}

interface Page<Row> {
  number: number;
  rows: Map<string, Row>;
  whole: boolean;
  writable: boolean;
  /** The length of its JSON, when that is known. */
  characters?: number;
}

export interface Table<Row> {
  rows: Row[];
  news: boolean;
  /** Writes the pages that differ from `rows`. After a failure, the next call writes what is left. */
  write: (rows: Row[]) => Promise<void>;
}

const pageKey = (name: string, number: number): string =>
  number === 0 ? name : `${name}.${number}`;

function decodePage<Row>(
  json: unknown,
  { schema, keyOf }: TableSpec<Row>,
): Decoded<Map<string, Row>> {
  const value = new Map<string, Row>();
  if (!Array.isArray(json)) return { value, whole: false };
  let whole = true;
  for (const stored of json) {
    const row = v.safeParse(schema(), stored);
    if (row.success) value.set(keyOf(row.output), row.output);
    else whole = false;
  }
  return { value, whole };
}

function charactersWith<Row>(page: Page<Row>, row: Row): number {
  page.characters ??= JSON.stringify([...page.rows.values()]).length;
  return page.characters + `,${JSON.stringify(row)}`.length;
}

function hasRoom<Row>(page: Page<Row>, row: Row): boolean {
  return page.rows.size < PAGE_ROWS && charactersWith(page, row) <= PAGE_CHARACTERS;
}

/** Rows stored as JSON arrays under `name`, `name.1`, `name.2` and so on, among `keys`. */
export async function openTable<Row>(
  storage: Storage,
  keys: readonly string[],
  spec: TableSpec<Row>,
): Promise<Table<Row>> {
  const { name, keyOf, isLog } = spec;
  const pattern = new RegExp(`^${name}(\\.[1-9]\\d*)?$`);
  const numbers = keys
    .filter((key) => pattern.test(key))
    .map((key) => Number(key.slice(name.length + 1)));
  const readings = await Promise.all(
    numbers
      .sort((a, b) => a - b)
      .map(async (number) => {
        const { value, ...reading } = await readKey(storage, keys, pageKey(name, number), (json) =>
          decodePage(json, spec),
        );
        return { number, rows: value, ...reading };
      }),
  );

  const pages: Page<Row>[] = [...readings];
  const holders = new Map<string, Page<Row>>();
  for (const page of pages) page.rows.forEach((_, key) => holders.set(key, page));
  let known: Row[] = [];
  holders.forEach(({ rows }, key) => {
    const row = rows.get(key);
    if (row) known.push(row);
  });
  const unwritten = new Set<Page<Row>>();

  function pageWithRoom(row: Row): Page<Row> {
    const candidates = isLog ? pages.slice(-1).filter(({ whole }) => whole) : pages;
    const roomy = candidates.find((page) => page.writable && hasRoom(page, row));
    if (roomy) return roomy;
    const page = {
      number: (pages.at(-1)?.number ?? -1) + 1,
      rows: new Map(),
      whole: true,
      writable: true,
    };
    pages.push(page);
    return page;
  }

  function put(row: Row): void {
    const key = keyOf(row);
    const holder = holders.get(key);
    if (holder?.rows.get(key) === row) return;
    const page = holder?.writable ? holder : pageWithRoom(row);
    page.characters = page === holder ? undefined : charactersWith(page, row);
    page.rows.set(key, row);
    holders.set(key, page);
    unwritten.add(page);
  }

  function remove(key: string): void {
    holders.delete(key);
    for (const page of pages) if (page.writable && page.rows.delete(key)) unwritten.add(page);
  }

  async function write(rows: Row[]): Promise<void> {
    if (rows !== known) {
      // Changes come near the end, so what is the same before them is passed over quickly.
      let same = 0;
      while (same < rows.length && rows[same] === known[same]) same++;
      const [now, before] = [rows.slice(same), known.slice(same)];
      const moved = now.filter((row, index) => row !== before[index]);
      const kept = new Set(moved.map(keyOf));
      const displaced = before.filter((row, index) => row !== now[index]).map(keyOf);
      displaced.filter((key) => !kept.has(key)).forEach(remove);
      moved.forEach(put);
      known = rows;
    }
    for (const page of unwritten) {
      await storage.setItem(pageKey(name, page.number), JSON.stringify([...page.rows.values()]));
      unwritten.delete(page);
    }
  }

  return { rows: known, news: readings.some(({ news }) => news), write };
}
