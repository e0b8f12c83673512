import type { Access } from '@hunting/core/api';
import type { ComponentType } from 'react';
import type { MenuEntry } from '../context/menus';
import type { ScreenName, ScreenProps } from '../helpers/ui/navigation';

export interface ScreenEntry<Name extends ScreenName = ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** A screen may change it, and add `headerRight`, with `navigation.setOptions`. */
  title: string;
  access: Access;
  /** Params that are numbers: a web address gives them back as text. */
  numberParams?: string[];
  hideTabBar?: boolean;
}

export interface FeatureRoutes {
  screens?: { [Name in ScreenName]?: ScreenEntry<Name> };
  moreMenu?: MenuEntry[];
  staffMenu?: MenuEntry[];
  /** Mounted once, inside the providers, when navigation is ready. */
  rootComponents?: ComponentType[];
}
