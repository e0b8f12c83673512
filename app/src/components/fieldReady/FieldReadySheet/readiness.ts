import type { IconName } from '../../../constants/icons';
import { strings } from '../../../i18n';

/** One line of the sheet. */
export interface Readiness {
  title: string;
  icon: IconName;
  state: 'ready' | 'lacking' | 'working' | 'irrelevant';
  detail: string;
  /** From 0 to 1, while it is being saved. */
  progress?: number;
  /** What the one button can do about it. */
  fix?: () => Promise<unknown>;
  /** What only the member can do about it. */
  action?: { label: string; onPress: () => void };
}

export type Finding = Omit<Readiness, 'title' | 'icon'>;

export const CHECKING: Finding = {
  state: 'working',
  detail: strings.fieldReady.checking,
};
