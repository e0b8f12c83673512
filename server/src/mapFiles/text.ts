import { isAscii, isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { type ApiError, refusal } from '../errors/ApiError';

/** Decodes the text of one file, in the encoding that the user chose or else the one it states. */
export class TextReader {
  /** What the text was read as, or null while no choice of encoding could change it. */
  used: string | null = null;

  constructor(readonly chosen?: string) {}

  decode(bytes: Buffer, stated = 'utf-8'): string {
    const marked = markedEncoding(bytes);
    const encoding = marked ?? this.chosen ?? usualName(stated);
    if (
      !iconv.encodingExists(encoding) ||
      (encoding === 'utf-8' && !isUtf8(withoutCutLetter(bytes)))
    ) {
      throw notIn(encoding);
    }
    if (!marked && (this.chosen || !isAscii(bytes))) this.used = encoding;
    return iconv.decode(bytes, encoding);
  }

  /** For XML and JSON, whose opening is lost when UTF-16 is stated wrongly or not at all. */
  decodeDocument(bytes: Buffer, stated = 'utf-8'): string {
    const text = this.decode(bytes, stated).trimStart();
    if (/^[<{[](?!\0)/.test(text)) return text;
    throw notIn(markedEncoding(bytes) ?? this.chosen ?? stated);
  }
}

function notIn(encoding: string): ApiError {
  return refusal('unreadable_map_file.text', {
    encoding: encoding.slice(0, 40).toUpperCase(),
  }).at('encoding');
}

/** A byte-order mark states an encoding more surely than anything else can. */
function markedEncoding(bytes: Buffer): string | undefined {
  const start = bytes.toString('hex', 0, 3);
  if (start === 'efbbbf') return 'utf-8';
  if (start.startsWith('fffe')) return 'utf-16le';
  return start.startsWith('feff') ? 'utf-16be' : undefined;
}

/** As in a browser, Latin-1 means Windows-1252. */
function usualName(encoding: string): string {
  return encoding
    .toLowerCase()
    .replace(/^(utf\W?8|65001)$/, 'utf-8')
    .replace(/^(latin-?1|iso\W?8859\W?1|(us-)?ascii)$/, '1252')
    .replace(/^(cp)?(?=125\d$)/, 'windows-');
}

/** A table's writer cuts a long value by bytes, even in the middle of a letter. */
function withoutCutLetter(bytes: Buffer): Buffer {
  const end = bytes.toString('latin1', Math.max(0, bytes.length - 3));
  const cut = /([\xc2-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf4][\x80-\xbf]*)$/;
  return bytes.subarray(0, bytes.length - (cut.exec(end)?.[0].length ?? 0));
}
