import { useEffect } from 'react';

/** The tags that hold the screen awake. */
export const awakeTags = new Set<string>();

export async function activateKeepAwakeAsync(tag = 'ExpoKeepAwakeDefaultTag') {
  awakeTags.add(tag);
}

export async function deactivateKeepAwake(tag = 'ExpoKeepAwakeDefaultTag') {
  awakeTags.delete(tag);
}

export function useKeepAwake(tag?: string) {
  useEffect(() => {
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  }, [tag]);
}
