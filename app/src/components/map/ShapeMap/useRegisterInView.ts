import type { Boundary } from '@hunting/core/geometry';
import { isArea, type ShapeView } from '@hunting/core/zones';
import { useMemo } from 'react';
import { STAFF_GROUNDS } from '../../../api/resources/grounds/register';
import { type ShapesInView, useShapesInView } from './useShapesInView';

export interface RegisterInView extends ShapesInView {
  grounds: (Omit<ShapeView['items'][number], 'geometry'> & {
    boundary: Boundary;
  })[];
}

/** For staff: the official grounds, to browse or to find one's way by. */
export function useRegisterInView(enabled = true): RegisterInView {
  const shapes = useShapesInView(`${STAFF_GROUNDS}/view`, enabled);
  const grounds = useMemo(
    () =>
      (shapes.view?.items ?? []).flatMap(({ geometry, ...ground }) =>
        isArea(geometry) ? [{ ...ground, boundary: geometry }] : [],
      ),
    [shapes.view],
  );
  return { ...shapes, grounds };
}
