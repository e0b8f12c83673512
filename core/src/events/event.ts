import * as z from 'zod';
import {
  editVersionSchema,
  idSchema,
  instantSchema,
  optionalText,
  orNull,
  requiredText,
} from '../api';
import { english } from '../words';

export const eventCategories = [
  'competition',
  'season_date',
  'meeting',
  'other',
] as const;
export type EventCategory = (typeof eventCategories)[number];

export const EVENT_DESCRIPTION_LIMIT = 4000;

const categorySchema = z.enum(eventCategories, english('rule.category'));

export const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: categorySchema,
  starts_at: instantSchema,
  ends_at: instantSchema,
  place: z.string().nullable(),
  description: z.string(),
  competition_id: idSchema.nullable(),
  /** Members cannot open the competition yet, so the link is not shown. */
  competition_is_draft: z.boolean(),
  edit_version: editVersionSchema,
});
export type CalendarEvent = z.infer<typeof eventSchema>;

export const eventInputSchema = z
  .object({
    title: requiredText('title', 160),
    category: categorySchema,
    starts_at: instantSchema,
    ends_at: instantSchema,
    place: orNull(optionalText('place', 200)),
    description: optionalText('description', EVENT_DESCRIPTION_LIMIT).default(
      '',
    ),
    competition_id: idSchema.nullish(),
  })
  .refine(
    ({ starts_at, ends_at }) => !(Date.parse(ends_at) < Date.parse(starts_at)),
    {
      path: ['ends_at'],
      error: english('rule.endBeforeStart'),
    },
  );
