import type { PhotoRecordKind } from '@hunting/core/photos';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import type { PlacedValues } from '../../../api/resources/placedEdit';
import type { Removal } from '../../form';
import type { IconName } from '../../ui';

export type DraftValues = FieldValues & Partial<PlacedValues>;

/** As it is stored on the phone. */
export interface Draft<Values> {
  id: string;
  values: Partial<Values>;
  /** For an edit: the record as it was when the edit began. */
  before?: Values;
  /** What `before` is called in a marker's draft that version 0.1.0 stored. */
  saved?: Values | null;
}

export interface FieldsProps<Values extends DraftValues> {
  control: Control<Values, unknown, Values>;
  /** The photo field, for the form to place among its own. */
  photos: ReactNode;
  /** The member may be far from the place by now: show the position first, and never fill it in. */
  resumed: boolean;
}

/** What is particular to one kind of record's form. */
export interface DraftRules<Values extends DraftValues> {
  /** Left out for a record that has neither a position nor photos. */
  kind?: PhotoRecordKind;
  schema: z.ZodType<Values, Values>;
  Fields: (props: FieldsProps<Values>) => ReactNode;
  /** Queues the write, says so and leaves the screen. */
  onSubmit: (values: Values, draft: Draft<Values>) => Promise<void>;
  submitLabel?: string;
  submitIcon?: IconName;
  removal?: (before: Values, id: string) => Removal;
  /** Shown above a resumed draft, with Start again. */
  resumedNotice?: { title?: string; message: string; icon?: IconName };
  /** Leaving keeps a draft for which this is true. Without it, leaving asks and discards. */
  keptOnLeaving?: (values: Partial<Values>) => boolean;
}
