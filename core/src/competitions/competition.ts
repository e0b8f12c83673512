import * as z from 'zod';
import {
  daySchema,
  editVersionSchema,
  idSchema,
  instantSchema,
  requiredText,
} from '../api';
import { english } from '../words';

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

const CAPACITY = english('rule.capacity');

export const categorySchema = requiredText('category', 60);

export const competitionInputSchema = z
  .object({
    title: requiredText('title', 120),
    modality: requiredText('modality', 120),
    venue: requiredText('venue', 200),
    date: daySchema,
    capacity: z.int(CAPACITY).min(1, CAPACITY).max(100_000, CAPACITY),
    categories: z
      .array(categorySchema)
      .min(1, english('rule.noCategory'))
      .max(30, english('rule.manyCategories'))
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
      error: english('rule.registrationOrder'),
    },
  );
