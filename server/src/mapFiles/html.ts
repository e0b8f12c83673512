import { createRequire } from 'node:module';
import type * as HtmlToText from 'html-to-text';
import type * as HtmlParser from 'htmlparser2';

// Most files hold no HTML, so these libraries are loaded only for one that does.
const load = createRequire(import.meta.url);

const HTML_TAG =
  /<\/?(a|b|body|br|center|div|em|font|h[1-6]|hr|html|i|img|li|p|span|strong|table|td|u)(\s[^<>]*|\/)?>/i;
/** What ArcGIS writes in a cell with no value. */
const NO_VALUE = /^<?null>?$/i;

let toText: HtmlToText.compiledFunction | undefined;

/** A description as plain text. One with no tags is left as it is. */
export function withoutHtml(text: string): string {
  if (!HTML_TAG.test(text)) return text;
  toText ??= (load('html-to-text') as typeof HtmlToText).compile({
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'head', format: 'skip' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      { selector: 'tr', format: 'block' },
      ...['td', 'th'].map((selector) => ({
        selector,
        format: 'inlineSurround',
        options: { suffix: ' ' },
      })),
    ],
  });
  return toText(text).trim();
}

/** The columns that a description lists: in a table from ArcGIS or MapInfo, or in GeoServer's list. */
export function columnsInTable(html: string): Record<string, string> {
  if (!/<table|atr-name/i.test(html)) return {};
  const { parseDocument, DomUtils } = load('htmlparser2') as typeof HtmlParser;
  const { getElementsByTagName: all, textContent } = DomUtils;
  const document = parseDocument(html);
  const listed = all('li', document)
    .map((item) => all('span', item))
    .filter(([heading]) => heading?.attribs.class === 'atr-name')
    .map((spans) => spans.map((span) => textContent(span).trim()));
  const rows = all('tr', document)
    .filter((row) => all('tr', row.children).length === 0)
    .map((row) => all((tag) => tag === 'td' || tag === 'th', row.children))
    .filter((cells) => cells.length > 1)
    .map((cells) => ({
      isHeadings: cells.every(({ name }) => name === 'th'),
      texts: cells.map((cell) => textContent(cell).trim()),
    }));

  const [first, second] = rows;
  const pairs =
    rows.length === 2 && first?.isHeadings
      ? first.texts.map((heading, index) => [heading, second?.texts[index]])
      : rows
          .filter(({ isHeadings, texts }) => !isHeadings && texts.length === 2)
          .map(({ texts }) => texts);
  return Object.fromEntries(
    [...pairs, ...listed]
      .filter(([heading, value]) => heading && value && !NO_VALUE.test(value))
      .map(([heading = '', value = '']) => [
        heading.replace(/\s*:$/, ''),
        value,
      ]),
  );
}
