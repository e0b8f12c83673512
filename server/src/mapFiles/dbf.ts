import { isUtf8 } from 'node:buffer';
import { refusal } from '../errors/ApiError';
import type { TextReader } from './text';

/** The language byte's values for each code page. 87 is Windows' own, in the West 1252. */
const LANGUAGE_BYTES: Record<string, number[]> = {
  cp437: [1, 9, 11, 13, 15, 17, 21, 24, 25, 27],
  cp737: [106],
  cp850: [2, 10, 14, 16, 18, 20, 22, 26, 29, 55],
  cp852: [31, 34, 35, 64, 100, 135],
  cp857: [107, 136],
  cp860: [36],
  cp861: [103],
  cp863: [28, 108],
  cp865: [8, 23, 102],
  cp866: [38, 101],
  cp874: [80, 124],
  cp932: [19, 123],
  cp936: [77, 122],
  cp949: [78, 121],
  cp950: [79, 120],
  cp1250: [200],
  cp1251: [201],
  cp1252: [3, 87, 88, 89],
  cp1253: [203],
  cp1254: [202],
  cp1257: [204],
  macroman: [4],
};

const DESCRIPTOR_BYTES = 32;
const END_OF_HEADER = 0x0d;
const DELETED = 0x2a;

/** A shapefile's table as text, one entry a shape, with null for a row marked as deleted. */
export function readTable(
  dbf: Buffer,
  cpg: string | undefined,
  reader: TextReader,
): (Record<string, string> | null)[] {
  const damaged = refusal('unreadable_map_file.dbf');
  if (dbf.length < DESCRIPTOR_BYTES) throw damaged;
  const count = dbf.readUInt32LE(4);
  const headerBytes = dbf.readUInt16LE(8);
  const rowBytes = dbf.readUInt16LE(10);
  if (rowBytes === 0 || headerBytes + count * rowBytes > dbf.length) {
    throw damaged;
  }

  const encoding = declaredEncoding(cpg, dbf.readUInt8(29));
  const text = (start: number, length: number): string => {
    const cell = dbf.subarray(start, start + length);
    const bytes = cell.includes(0) ? cell.subarray(0, cell.indexOf(0)) : cell;
    if (!encoding && !reader.chosen && !isUtf8(bytes)) {
      throw refusal('unreadable_map_file.noCpg').at('encoding');
    }
    return reader.decode(bytes, encoding).trim();
  };

  const columns = [];
  for (
    let at = DESCRIPTOR_BYTES, offset = 1;
    at + DESCRIPTOR_BYTES <= headerBytes && dbf[at] !== END_OF_HEADER;
    at += DESCRIPTOR_BYTES
  ) {
    const width = dbf.readUInt8(at + 16);
    const numeric = /[NF]/.test(dbf.toString('latin1', at + 11, at + 12));
    columns.push({ name: text(at, 11), offset, width, numeric });
    offset += width;
  }

  const rows = [];
  for (let index = 0; index < count; index++) {
    const start = headerBytes + index * rowBytes;
    const cells = columns.map(({ name, offset, width, numeric }) => {
      const cell = text(start + offset, width);
      // The code 10234 is stored as "10234.000", and a missing number as asterisks.
      return [name, numeric ? cell.replace(/\.0*$|^\*+$/, '') : cell] as const;
    });
    rows.push(
      dbf[start] === DELETED
        ? null
        : Object.fromEntries(cells.filter(([, cell]) => cell !== '')),
    );
  }
  return rows;
}

function declaredEncoding(
  cpg: string | undefined,
  languageByte: number,
): string | undefined {
  if (!cpg || /^system$/i.test(cpg)) {
    return Object.keys(LANGUAGE_BYTES).find((page) =>
      LANGUAGE_BYTES[page]?.includes(languageByte),
    );
  }
  return cpg.replace(/^(ANSI|OEM)\s*/i, '').replace(/^8859/, 'iso8859');
}
