import { openPdf } from '../server/src/features/documents/openPdf';

/** What a PDF says, on one line, in the order in which it is drawn. */
export async function textOfPdf(bytes: Uint8Array) {
  const pdf = await openPdf(new Uint8Array(bytes));
  let text = '';
  for (let page = 1; page <= pdf.numPages; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    for (const item of items)
      if ('str' in item) text += item.str + (item.hasEOL ? '\n' : '');
    text += '\n';
  }
  await pdf.destroy();
  return text.replace(/\s+/g, ' ');
}
