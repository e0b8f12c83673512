import type { Zone, ZoneKind } from '@hunting/core/zones';
import { useMemo } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { typedDistance } from '../../helpers/zones/sketch';

/** The kind and distance in a zone's or a layer's form, as far as they can be drawn. */
export function useZoneLook<Input extends FieldValues>(
  control: Control<Input, unknown, unknown>,
): Pick<Zone, 'kind' | 'buffer_m'> {
  const [kind, typed] = useWatch({
    control: control as unknown as Control,
    name: ['kind', 'buffer_m'],
  }) as [ZoneKind, unknown];
  return useMemo(
    () => ({ kind, buffer_m: typedDistance(typed) }),
    [kind, typed],
  );
}
