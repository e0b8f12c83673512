import type { Access } from '@hunting/core/api';
import { createContext } from 'react';
import type { IconName } from '../constants/icons';
import type { ScreenName } from '../helpers/ui/navigation';

export interface MenuEntry {
  screen: ScreenName;
  label: string;
  description?: string;
  icon: IconName;
  /** Lower comes first. */
  order: number;
  /** A hook that counts what is unread or waiting. Called only with access. */
  useCount?: () => number;
}

export type MenuItem = MenuEntry & { access: Access };
export type Menus = Record<'moreMenu' | 'staffMenu', MenuItem[]>;

/** The navigator hands the features' entries down, since screens cannot import it. */
export const MenusContext = createContext<Menus>({
  moreMenu: [],
  staffMenu: [],
});
