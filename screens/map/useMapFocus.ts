import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { buildStoryFeatureId } from '@/domain/map/features';
import type { MapFocus } from '@/lib/routes';

import type { MapCamera } from './useMapCamera';
import type { Selection } from './useSelection';

const FOCUS_ZOOM = 4.5;

/** A deep link can supply any parameters, and supplies numbers as text. */
const focusSchema = z.object({
  storyId: z.string(),
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
});

/** Centres on and selects the story that the route names, each time it is navigated to. */
export function useMapFocus(
  params: MapFocus | undefined,
  mapCamera: MapCamera,
  selection: Selection,
): void {
  const focusStory = useEffectEvent(({ storyId, longitude, latitude }: MapFocus) => {
    mapCamera.centerCoordinate([longitude, latitude], FOCUS_ZOOM);
    selection.selectLinkedFeature(buildStoryFeatureId(storyId));
  });

  useEffect(() => {
    const { data: focus } = focusSchema.safeParse(params);
    if (focus) focusStory(focus);
  }, [params]);
}
