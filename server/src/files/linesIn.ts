import type { Readable } from 'node:stream';

/**
 * The whole lines of a text, a chunk's worth at a time. Not `readline`, which from Node.js 24 also
 * ends a line at U+2028 and U+2029 inside a text.
 */
export async function* linesIn(text: Readable): AsyncGenerator<string[]> {
  let unfinished = '';
  for await (const chunk of text.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    if (lines.length > 0) yield lines;
  }
}
