import * as z from 'zod';
import {
  daySchema,
  editVersionSchema,
  idSchema,
  instantSchema,
  requiredText,
} from '../api';

export const competitionStatuses = [
  'draft',
  'open',
  'closed',
  'finished',
] as const;
export type CompetitionStatus = (typeof competitionStatuses)[number];

export const competitionSchema = z.object({
  id: idSchema,
  title: z.string(),
  modality: z.string(),
  venue: z.string(),
  date: daySchema,
  capacity: z.number(),
  places_left: z.number(),
  categories: z.array(z.string()),
  registration_opens_at: instantSchema,
  registration_closes_at: instantSchema,
  rules_document_id: idSchema.nullable(),
  status: z.enum(competitionStatuses),
  edit_version: editVersionSchema,
});
export type Competition = z.infer<typeof competitionSchema>;

const CAPACITY = 'Enter a whole number from 1 to 100,000';

export const categorySchema = requiredText('Category', 60);

export const competitionInputSchema = z
  .object({
    title: requiredText('Title', 120),
    modality: requiredText('Modality', 120),
    venue: requiredText('Venue', 200),
    date: daySchema,
    capacity: z.int(CAPACITY).min(1, CAPACITY).max(100_000, CAPACITY),
    categories: z
      .array(categorySchema)
      .min(1, 'Enter at least one category')
      .max(30, 'A competition can have at most 30 categories')
      .overwrite((categories) => [...new Set(categories)]),
    registration_opens_at: instantSchema,
    registration_closes_at: instantSchema,
    rules_document_id: idSchema.nullable().default(null),
    status: z.enum(competitionStatuses).default('draft'),
  })
  .refine(
    (input) =>
      Date.parse(input.registration_opens_at) <
      Date.parse(input.registration_closes_at),
    {
      path: ['registration_closes_at'],
      error: 'Registration must close after it opens',
    },
  );
