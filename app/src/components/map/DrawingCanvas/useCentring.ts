import {
  type Box,
  boxAround,
  boxOfPositions,
  growBox,
  joinBoxes,
  type Position,
} from '@hunting/core/geometry';
import { useEffect, useMemo, useState } from 'react';
import type { MapRegion } from '../../../constants/mapPins';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useGrounds } from '../../../hooks/grounds/useGrounds';
import { useFirstFix } from '../../../hooks/position/useFirstFix';
import { useLocation } from '../../../hooks/position/useLocation';
import type { RegisterInView } from '../ShapeMap';

const AROUND_ME_METRES = 900;
const AROUND_CORNERS_METRES = 300;
const WAIT_FOR_PLACE_MS = 3_000;
/** Further out, a fingertip covers tens of kilometres. */
export const LEAST_DRAWING_ZOOM = 7;

export interface Centring {
  /** A tap adds a corner only when it is `ready`. */
  stage: 'centring' | 'too_far_out' | 'ready';
  fitBox: Box | null;
  onRegionChange: (region: MapRegion) => void;
  /** The view stays put from the first thing that the user does. */
  hold: () => void;
}

/** Shows what has been drawn, or else the member's position, their ground or the register. */
export function useCentring(
  corners: Position[],
  isReadingCorners: boolean,
  /** Given for staff, who may be no members and so have no list of grounds. */
  register: RegisterInView | null,
): Centring {
  const forStaff = register !== null;
  const { state } = useLocation({ enabled: !forStaff });
  const anyFix = useFirstFix();
  const fix = forStaff ? null : anyFix;
  const chosen = useChosenGround();
  const homeBox = forStaff ? register.extent : chosen.ground?.bbox;
  const { items: known, loading } = useGrounds();
  const [isHeld, setHeld] = useState(false);
  const [hasWaited, setWaited] = useState(false);
  const [zoom, setZoom] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), WAIT_FOR_PLACE_MS);
    return () => clearTimeout(timer);
  }, []);

  const start = useMemo(() => {
    if (corners.length > 0)
      return growBox(boxOfPositions(corners), AROUND_CORNERS_METRES);
    if (fix) return boxAround(fix, AROUND_ME_METRES);
    return (
      homeBox ??
      (known.length > 0 ? joinBoxes(known.map(({ bbox }) => bbox)) : null)
    );
  }, [corners, fix, homeBox, known]);

  const isLocating = forStaff
    ? register.loading
    : state === 'checking' || state === 'waiting';
  const mayMove =
    corners.length === 0 && !fix && (isLocating || chosen.loading || loading);
  const isCentring =
    isReadingCorners ||
    zoom === undefined ||
    (mayMove && !isHeld && !hasWaited);
  const isFarOut = zoom !== undefined && zoom < LEAST_DRAWING_ZOOM;
  return {
    stage: isCentring ? 'centring' : isFarOut ? 'too_far_out' : 'ready',
    fitBox: isHeld ? null : start,
    onRegionChange: (region) => {
      setZoom(region.zoom);
      register?.onRegionChange(region);
    },
    hold: () => setHeld(true),
  };
}
