import { cityById, MAP_ZOOM, type Position } from '@bahane/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { selectViewpoint } from '../../../core/account';
import type { MapCamera } from '../../../core/places';
import { useAppSelector } from '../../runtime';

const ISTANBUL = '34';

const selectOpeningCamera = createSelector([selectViewpoint], (viewpoint): MapCamera => ({
  centre: viewpoint?.position ?? cityById(ISTANBUL).centre,
  zoom: viewpoint?.isCityCentre === false ? MAP_ZOOM.district : MAP_ZOOM.city,
}));

/** Opens on `focus`, or else around the member, or else on their city. A new `focus` moves it. */
export function useMapCamera(focus?: MapCamera) {
  const opening = useAppSelector(selectOpeningCamera);
  const [camera, setCamera] = useState(focus ?? opening);

  // The first fix moves the map. Later ones don't: the member may be looking elsewhere.
  const cause = focus ?? opening.zoom;
  const [followed, setFollowed] = useState(cause);
  if (cause !== followed) {
    setFollowed(cause);
    setCamera(focus ?? opening);
  }

  return { camera, moveTo: (centre: Position, zoom: number) => setCamera({ centre, zoom }) };
}
