import type { Ground } from '@hunting/core/grounds';
import { groundChoice } from '../../api/resources/grounds/choice';
import { useGround } from './useGround';
import { usePreference } from '../data/usePreference';
import type { WithUnsent } from '../queue/useUnsent';

export interface ChosenGround {
  /** Its `boundary` keeps its identity until the server has a new one. */
  ground: WithUnsent<Ground> | null;
  loading: boolean;
  /** One is chosen, but its boundary is not on the phone and cannot be fetched now. */
  isMissing: boolean;
}

export function useChosenGround(): ChosenGround {
  const [{ chosenId }, , read] = usePreference(groundChoice);
  const { ground, loading, offline } = useGround(chosenId);
  return {
    ground,
    loading: !read || loading,
    isMissing: !ground && !loading && offline,
  };
}
