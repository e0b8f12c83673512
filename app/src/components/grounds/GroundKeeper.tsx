import type { ReactElement } from 'react';
import { groundChoice } from '../../api/resources/grounds/choice';
import { useGround } from '../../hooks/grounds/useGround';
import { usePreference } from '../../hooks/data/usePreference';

function Kept({ id }: { id: string }): null {
  useGround(id);
  return null;
}

/**
 * Brings the chosen ground and the recent ones up to date whenever there is signal, even if the
 * map is never opened. Any of them can be chosen in the field, where it is too late.
 */
export function GroundKeeper(): ReactElement {
  const [{ recentIds }] = usePreference(groundChoice);
  return (
    <>
      {recentIds.map((id) => (
        <Kept key={id} id={id} />
      ))}
    </>
  );
}
