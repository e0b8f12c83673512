import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../ui';

/** Runs work that may leave the screen on purpose, such as saving. */
export type Unguarded = (work: () => unknown) => Promise<void>;

/** Asks before the screen closes on unsaved work, or on a save whose outcome is `inDoubt`. */
export function useLeaveGuard(
  unsaved: boolean,
  onDiscard?: () => void,
  inDoubt?: boolean,
): Unguarded {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!mayLeave.current) {
      if (!(await confirmDiscard(inDoubt))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return async (work) => {
    mayLeave.current = true;
    try {
      await work();
    } finally {
      mayLeave.current = false;
    }
  };
}
