import {
  createNavigationContainerRef,
  useNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ScreenParams } from './screenParams';

export type { ScreenParams };
export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParams,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;

/** The first screen of each tab. Every other screen opens on the current tab. */
export const TAB_NAMES = [
  'Calendar',
  'Map',
  'Competitions',
  'Directory',
  'More',
] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Shows the first screen of a tab, from anywhere. */
export function openTab(tab: TabName, params?: object): void {
  navigationRef.navigate(
    'Tabs',
    { screen: `${tab}Tab`, params: { screen: tab, params, pop: true } },
    { pop: true },
  );
}

/** Forgets every open screen, so that the next account finds none of the last one's. */
export function resetNavigation(): void {
  navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
}

/** Opens a screen from outside any screen, as a notification does. */
export function openScreen<Name extends ScreenName>(
  name: Name,
  params?: ScreenParams[Name],
): void {
  const tab = TAB_NAMES.find((candidate) => candidate === (name as string));
  if (tab) return openTab(tab, params);
  navigationRef.navigate('Tabs', undefined, { pop: true });
  navigationRef.navigate(name as string, params);
}
