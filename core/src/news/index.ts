import * as z from 'zod';
import {
  editVersionSchema,
  idSchema,
  instantSchema,
  requiredText,
} from '../api';

export const newsItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  image_path: z.string().nullable(),
  published_at: instantSchema,
  edit_version: editVersionSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsReadSchema = z.object({ news_id: idSchema });

export const NEWS_BODY_LIMIT = 20_000;

export const newsInputSchema = z.object({
  title: requiredText('title', 200),
  body: requiredText('text', NEWS_BODY_LIMIT),
  /** Now, when left out. Members see nothing of an item before this time. */
  published_at: instantSchema.optional(),
});

export function newestFirst(items: readonly NewsItem[]): NewsItem[] {
  return items
    .map((item) => ({ item, at: Date.parse(item.published_at) }))
    .sort((a, b) => b.at - a.at)
    .map(({ item }) => item);
}
