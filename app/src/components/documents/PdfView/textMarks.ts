import {
  LINE_END_HYPHEN,
  markParagraph,
  type Query,
} from '@hunting/core/documents';
import { sizes, tones } from '../../../theme';

/** The words show through from the page drawn below. */
const MARK_STYLE = {
  color: 'transparent',
  backgroundColor: `${tones.warning.text}44`,
  outline: `2px solid ${tones.warning.text}`,
  borderRadius: '2px',
  scrollMargin: `${2 * sizes.target}px`,
};

function unmark(layer: Element): void {
  for (const mark of layer.querySelectorAll('mark'))
    mark.replaceWith(...mark.childNodes);
  layer.normalize();
}

/** Marks a search's words in the invisible text that pdf.js lays over a page. */
export function markTextLayer(layer: Element, query: Query | null): void {
  unmark(layer);
  const pieces: { node: Text; from: number }[] = [];
  let text = '';
  let shownLength = 0;
  for (const { tagName, firstChild } of layer.querySelectorAll('span, br')) {
    if (firstChild instanceof Text) {
      pieces.push({ node: firstChild, from: shownLength });
      text += firstChild.data.replaceAll(LINE_END_HYPHEN, '-');
      shownLength += firstChild.length;
    } else if (tagName === 'BR' && text.endsWith('-')) {
      text += LINE_END_HYPHEN;
    } else if (tagName === 'BR') {
      text += ' ';
      shownLength++;
    }
  }
  // From the end, so that each cut leaves the earlier offsets as they were.
  for (const { start, end } of markParagraph(text, query).marks.reverse())
    for (const { node, from } of pieces) {
      if (from >= end || from + node.length <= start) continue;
      const range = new Range();
      range.setStart(node, Math.max(0, start - from));
      range.setEnd(node, Math.min(node.length, end - from));
      const mark = document.createElement('mark');
      Object.assign(mark.style, MARK_STYLE);
      range.surroundContents(mark);
    }
}
