import * as z from 'zod';
import { optionalText, pageQuerySchema } from '../api';
import { boxSchema } from '../geometry';
import { english } from '../words';

/** A map shows this many shapes at most, the largest first. */
export const MOST_SHAPES_IN_VIEW = 300;

export const shapeSearchSchema = pageQuerySchema.extend({
  /** Part of a name or a code, whatever its case and accents. */
  q: optionalText('search', 120).optional(),
});

export const viewQuerySchema = z.object({
  /** Left out, the view holds every shape. */
  bbox: z
    .string()
    .regex(/^[^,]+(,[^,]+){3}$/, english('rule.view'))
    .transform(
      (text) => text.split(',').map(Number) as z.input<typeof boxSchema>,
    )
    .refine(
      (box) =>
        boxSchema.safeParse(box).success && box[0] < box[2] && box[1] < box[3],
      english('rule.view'),
    )
    .optional(),
});
