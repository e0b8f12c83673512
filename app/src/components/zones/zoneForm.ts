import {
  ZONE_NAME_LENGTH,
  ZONE_NOTE_LENGTH,
  type ZoneGeometry,
  type ZoneInput,
  zoneInputSchema,
  type ZoneKind,
} from '@hunting/core/zones';
import * as z from 'zod';
import { faultOfSketch, sketchOf } from '../../helpers/zones/sketch';
import { strings } from '../../i18n';
import type { EditorField } from '../staffRecords';

const words = strings.zones.fields;

export const zoneFormSchema = zoneInputSchema.safeExtend({
  geometry: z.custom<ZoneGeometry>().superRefine((sketch, context) => {
    const message = faultOfSketch(sketch);
    if (message) context.addIssue({ code: 'custom', message });
  }),
}) as z.ZodType<ZoneInput, ZoneInput>;

export const blankZone: ZoneInput = {
  name: '',
  kind: 'safety',
  geometry: sketchOf('area', []),
  buffer_m: null,
  valid_from: null,
  valid_to: null,
  note: '',
};

/** What a member's zone, a staff zone and a layer all say. */
export function termFields<Input extends Omit<ZoneInput, 'geometry'>>(
  kinds: readonly ZoneKind[],
): EditorField<Input>[] {
  const fields: EditorField<Omit<ZoneInput, 'geometry'>>[] = [
    {
      name: 'buffer_m',
      label: words.distance,
      hint: words.distanceHint,
      type: 'number',
    },
    {
      name: 'kind',
      label: words.kind,
      type: 'chips',
      options: kinds.map((value) => ({
        value,
        label: strings.land.kinds[value],
      })),
    },
    { name: 'name', label: words.name, limit: ZONE_NAME_LENGTH },
    {
      name: 'note',
      label: words.note,
      limit: ZONE_NOTE_LENGTH,
      multiline: true,
    },
    { name: 'valid_from', label: words.firstDay, type: 'date', optional: true },
    { name: 'valid_to', label: words.lastDay, type: 'date', optional: true },
  ];
  return fields as unknown as EditorField<Input>[];
}
