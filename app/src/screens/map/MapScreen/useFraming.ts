import { type Box, boxOf, type Point } from '@hunting/core/geometry';
import type { Ground } from '@hunting/core/grounds';
import type { Fix } from '@hunting/core/position';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { MapViewHandle } from '../../../components/map/MapView';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';

const FOLLOW_ZOOM = 14.5;
const PLACE_ZOOM = 16.5;

export interface Framing {
  groundBox: Box | undefined;
  isFollowing: boolean;
  setFollowing: (isFollowing: boolean) => void;
  fit: (box: Box) => void;
  showPlace: (point: Point) => void;
}

/** Shows a newly chosen ground whole, follows the dot when asked to, and otherwise leaves the view alone. */
export function useFraming(
  map: RefObject<MapViewHandle | null>,
  ground: Ground | null,
  isLoading: boolean,
  fix: Fix | null,
): Framing {
  const boundary = ground?.boundary;
  const groundBox = useMemo(() => boundary && boxOf(boundary), [boundary]);
  const groundId = ground?.id;
  // A wish lapses with its ground. With no ground there is only the dot to show.
  const [wish, setWish] = useState<{ groundId?: string; follows: boolean }>();
  const isFollowing =
    wish && wish.groundId === groundId ? wish.follows : !ground && !isLoading;
  const setFollowing = useStableHandler((follows: boolean) => {
    if (follows !== isFollowing) setWish({ groundId, follows });
  });

  // A place that another screen asked for is not pushed aside by a ground that loads after it.
  const placeComesFirst = useRef(false);
  const showGround = useStableHandler(() => {
    if (groundBox && !placeComesFirst.current) map.current?.fit(groundBox);
    placeComesFirst.current = false;
  });
  useEffect(() => {
    if (!isLoading) showGround();
  }, [groundId, isLoading, showGround]);

  const wasFollowing = useRef(false);
  useEffect(() => {
    if (isFollowing && fix)
      map.current?.centreOn(
        fix,
        wasFollowing.current ? undefined : FOLLOW_ZOOM,
      );
    wasFollowing.current =
      isFollowing && (wasFollowing.current || fix !== null);
  }, [map, isFollowing, fix]);

  const fit = useStableHandler((box: Box) => {
    setFollowing(false);
    map.current?.fit(box);
  });
  const showPlace = useStableHandler((point: Point) => {
    setWish({ groundId, follows: false });
    placeComesFirst.current = isLoading;
    map.current?.centreOn(point, PLACE_ZOOM);
  });

  return { groundBox, isFollowing, setFollowing, fit, showPlace };
}
