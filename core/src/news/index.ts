import * as z from 'zod';
import { idSchema, instantSchema, requiredText } from '../api';

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  image_path: z.string().nullable(),
  published_at: instantSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsInputSchema = z.object({
  title: requiredText('Title', 200),
  body: requiredText('Text', 20_000),
  /** Now, when left out. Members see nothing of an item before this time. */
  published_at: instantSchema.optional(),
});
export type NewsInput = z.infer<typeof newsInputSchema>;
