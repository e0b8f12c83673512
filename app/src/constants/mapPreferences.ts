import type { CoordinateFormat } from '@hunting/core/geometry';

export type BasemapChoice = 'federation' | 'terrain' | 'standard' | 'satellite';

/** Null until the user chooses: the federation's map is then used as soon as any of it is saved. */
export const basemapPreference = {
  name: 'basemap',
  initial: null as BasemapChoice | null,
};
export const coordinateFormatPreference = {
  name: 'coordinate-format',
  initial: 'decimal' as CoordinateFormat,
};
/** Null until the user has answered the offer. */
export const keepAwakePreference = {
  name: 'keep-awake',
  initial: null as boolean | null,
};
