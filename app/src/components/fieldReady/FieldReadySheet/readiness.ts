import type { IconName } from '../../../constants/icons';
import type { Freshness } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

/** One line of the sheet. */
export interface Readiness {
  title: string;
  icon: IconName;
  /** An `unavailable` thing will be missed in the field, and nothing can be done about it. */
  state: 'ready' | 'lacking' | 'working' | 'irrelevant' | 'unavailable';
  detail: string;
  /** The server could not be asked whether this still holds. */
  unconfirmed?: boolean;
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

/** Good news from the phone's own copy waits for the server, which may know better. */
export function onceKnown(freshness: Freshness, finding: Finding): Finding {
  if (freshness === 'asking') return CHECKING;
  return { ...finding, unconfirmed: freshness === 'unconfirmed' };
}
