import { isAscii, isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { refusal } from '../errors/ApiError';

/** A byte-order mark states an encoding more surely than anything else can. */
export function markedEncoding(bytes: Buffer): string | undefined {
  const start = bytes.toString('hex', 0, 3);
  if (start === 'efbbbf') return 'utf-8';
  return /^(fffe|feff)/.test(start) ? 'utf-16' : undefined;
}

/** Decodes the text of one file, in the encoding that the user chose or else the one it states. */
export class TextReader {
  /** What the text was read as, or null while no choice of encoding could change it. */
  used: string | null = null;

  constructor(readonly chosen?: string) {}

  decode(bytes: Buffer, stated = 'utf-8'): string {
    const marked = markedEncoding(bytes);
    const encoding = marked ?? this.chosen ?? stated;
    const isUnicode8 = /^utf-?8$/i.test(encoding);
    if (!iconv.encodingExists(encoding) || (isUnicode8 && !isUtf8(bytes))) {
      throw refusal('unreadable_map_file.text', {
        encoding: String(encoding).slice(0, 40).toUpperCase(),
      }).at('encoding');
    }
    if (!marked && (this.chosen || !isAscii(bytes))) {
      this.used = encoding.toLowerCase();
    }
    return iconv.decode(bytes, encoding);
  }
}
