import type { CoordinateFormat } from '@hunting/core/geometry';
import { Platform } from 'react-native';

export type PlatformBasemap = 'terrain' | 'standard' | 'satellite';
export type BasemapChoice = 'federation' | PlatformBasemap;

/** The default comes first. Apple Maps has no terrain, and the browser uses no outside tiles. */
export function platformBasemaps(): PlatformBasemap[] {
  return Platform.select<PlatformBasemap[]>({
    android: ['terrain', 'satellite'],
    ios: ['standard', 'satellite'],
    default: [],
  });
}

/** The federation's map gives way to the platform's wherever none of it is saved. */
export const basemapPreference = {
  name: 'basemap',
  initial: 'federation' as BasemapChoice,
};
export const seasonZonesPreference = { name: 'season-zones', initial: false };
export const coordinateFormatPreference = {
  name: 'coordinate-format',
  initial: 'decimal' as CoordinateFormat,
};
/** The keys of the map's prompts that have had their one showing. */
export const shownPromptsPreference = {
  name: 'shown-prompts',
  initial: [] as string[],
  perAccount: true,
};
/** Null until the user has chosen. */
export const keepAwakePreference = {
  name: 'keep-awake',
  initial: null as boolean | null,
};
/** Grounds whose map the member cancelled, removed or turned down. */
export const unwantedMapsPreference = {
  name: 'unwanted-maps',
  initial: [] as string[],
  perAccount: true,
};
