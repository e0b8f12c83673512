import * as z from 'zod';
import { idSchema } from '../api';
import type { Columns } from './columns';

export * from './columns';

/** Each holds the records of the route with the same name; `profile` holds that of `/me`. */
export type ListName =
  | 'profile'
  | 'notifications'
  | 'grounds'
  | 'zones'
  | 'zone_extents'
  | 'markers'
  | 'incidents'
  | 'documents'
  | 'offers'
  | 'offer_uses'
  | 'competitions'
  | 'registrations'
  | 'events'
  | 'contacts'
  | 'news'
  | 'news_reads';

export const changesQuerySchema = z.object({
  /** The `cursor` of the last reply that was applied. */
  since: z.string().optional(),
  /** The chosen ground, whose records come first in a whole load. */
  ground: idSchema.optional(),
  /** Lets a list with many changed records send them as `columns`. */
  columns: z.stringbool().optional(),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

/**
 * Why a cursor is of no use. After `restored` and `unknown` the server may lack what it once
 * acknowledged. After `access` and `too_old` it has lost nothing.
 */
export const resetReasonSchema = z.enum([
  'restored',
  'unknown',
  'access',
  'too_old',
]);
export type ResetReason = z.infer<typeof resetReasonSchema>;

export interface ListChanges<Item = unknown> {
  changed: Item[];
  removed: string[];
  /** Only when they were asked for, and then `changed` is empty. */
  columns?: Columns;
}

export function listChangesOf<Item>(
  item: z.ZodType<Item>,
): z.ZodType<ListChanges<Item>> {
  return z.object({
    changed: z.array(item),
    removed: z.array(z.string()),
    columns: z.record(z.string(), z.array(z.unknown())).optional(),
  });
}

/** The records are left unchecked, since a newer server may send lists that this code lacks. */
export const changesSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  /** Only with `reset`. */
  reset_reason: resetReasonSchema.optional().catch('unknown'),
  /** Changes when `/federation` or `/basemap` would answer differently. */
  settings: z.string(),
  lists: z.record(z.string(), listChangesOf(z.unknown())),
});
export type Changes = z.infer<typeof changesSchema>;
