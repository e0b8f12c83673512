import type { Access } from '@hunting/core/api';
import {
  TAB_NAMES,
  type ScreenName,
  type TabName,
} from '../helpers/ui/navigation';
import { features } from './routes';
import type { ScreenEntry } from './types';

export const screens: Partial<Record<string, ScreenEntry>> = Object.assign(
  {},
  ...features.map((feature) => feature.screens),
);

export const accessOf = (screen: string): Access =>
  screens[screen]?.access ?? 'anyone';

/** Any screen can open on any tab, so Back always returns to where the user was. */
export function screensOfTab(tab: TabName): [ScreenName, ScreenEntry][] {
  const isOtherTab = (name: string): boolean =>
    name !== tab && TAB_NAMES.some((other) => other === name);
  return (Object.entries(screens) as [ScreenName, ScreenEntry][]).filter(
    ([name]) => !isOtherTab(name),
  );
}
