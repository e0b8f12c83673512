import * as z from 'zod';
import { idSchema } from '../api';

/** How far the server has come with a document's text. One that is wholly read has none. */
const documentReadingSchema = z.object({
  document_id: idSchema,
  /** `finished` is listed only with failed pages. `failed` is about the PDF as a whole. */
  state: z.enum(['waiting', 'recognising', 'finished', 'failed']),
  /** The pages that look like scans. */
  pages: z.number(),
  pages_done: z.number(),
  failed_pages: z.array(z.number()),
});
export type DocumentReading = z.infer<typeof documentReadingSchema>;

export const documentReadingsSchema = z.object({
  items: z.array(documentReadingSchema),
});
