import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '../domain/geometry';
import { PARCEL_SCALE } from '../domain/map/camera';
import { useServices } from '../platform/services';
import { isInPlan } from '../services/mapRepository';
import type { MapCamera } from './useMapCamera';
import { usePlan } from './usePlan';
import { useShowToast } from './useShowToast';

export interface MyLocation {
  /** False once the user has denied the permission. */
  isOffered: boolean;
  isLocating: boolean;
  position: Position | null;
  /** Asks for the permission if necessary, and moves the camera if the user is in the plan. */
  locateUser(): Promise<void>;
}

export function useMyLocation(camera: MapCamera): MyLocation {
  const { t } = useTranslation();
  const { location } = useServices();
  const plan = usePlan();
  const showToast = useShowToast();
  const [position, setPosition] = useState<Position | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  // It is read again in the foreground, since the user may have changed the phone's settings.
  const denialQuery = useQuery({
    queryKey: ['isLocationDenied'],
    queryFn: () => location.isPermissionDenied(),
  });

  async function showPosition(): Promise<void> {
    const currentPosition = await location.requestPosition();
    setPosition(currentPosition);
    if (!currentPosition) {
      await denialQuery.refetch();
      showToast({ message: t('map.location.denied') });
    } else if (await isInPlan(plan, currentPosition)) {
      camera.moveToPosition(currentPosition, PARCEL_SCALE);
    } else {
      showToast({ message: t('map.location.outside') });
    }
  }

  return {
    isOffered: denialQuery.data !== true,
    isLocating,
    position,
    async locateUser() {
      setIsLocating(true);
      await showPosition().catch(() => showToast({ message: t('map.location.unavailable') }));
      setIsLocating(false);
    },
  };
}
