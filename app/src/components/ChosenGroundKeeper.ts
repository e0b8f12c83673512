import { useEffect } from 'react';
import { useChosenGround } from '../hooks/useChosenGround';
import { strings } from '../i18n';
import { toast } from './ui';

/** Brings the chosen ground up to date whenever there is signal, even if the map is never opened. */
export function ChosenGroundKeeper(): null {
  const { ground } = useChosenGround();
  const archivedName = ground?.archived ? ground.name : undefined;
  useEffect(() => {
    if (archivedName)
      toast.error(
        strings.grounds.picker.archivedTitle,
        strings.grounds.picker.archived(archivedName),
      );
  }, [archivedName]);
  return null;
}
