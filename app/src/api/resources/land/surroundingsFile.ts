import type { Steps } from '@hunting/core/land';
import type { Surroundings } from '@hunting/core/zones';
import type { Table } from '../../storage/cache/tables';

// Megabytes of JSON would hold up the screen, so the file has a first line for the rest, and then
// a line for each neighbour and each zone.

type Head = Table<
  Omit<Surroundings, 'neighbours' | 'zones'> & { neighbours: number }
>;

export function* printSurroundings(table: Table<Surroundings>): Steps<string> {
  const { neighbours, zones, ...rest } = table.rows;
  const head: Head = {
    ...table,
    rows: { ...rest, neighbours: neighbours.length },
  };
  const lines = [JSON.stringify(head)];
  for (const record of [...neighbours, ...zones]) {
    lines.push(JSON.stringify(record));
    yield;
  }
  return lines.join('\n');
}

export function headOf(text: string): Head {
  return JSON.parse(text.split('\n', 1)[0] as string) as Head;
}

export function* parseSurroundings(text: string): Steps<Table<Surroundings>> {
  const head = headOf(text);
  const records: never[] = [];
  for (const line of text.split('\n').slice(1)) {
    records.push(JSON.parse(line) as never);
    yield;
  }
  const neighbours = records.splice(0, head.rows.neighbours);
  return { ...head, rows: { ...head.rows, neighbours, zones: records } };
}
