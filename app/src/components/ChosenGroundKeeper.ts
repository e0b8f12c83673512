import { useChosenGround } from '../hooks/useChosenGround';

/** Brings the chosen ground up to date whenever there is signal, even if the map is never opened. */
export function ChosenGroundKeeper(): null {
  useChosenGround();
  return null;
}
