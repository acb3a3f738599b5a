import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { createCadastreLabels, createNeighbourhoodLabels } from '../components/map/mapLabels';
import { PICK_PANEL_OVERLAP, PickPanel } from '../components/map/PickPanel';
import { PlanMap } from '../components/map/PlanMap';
import { CreditPill } from '../components/store/CreditPill';
import { getPlanCamera } from '../domain/map/camera';
import { useFormatters } from '../hooks/useFormatters';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMyLocation } from '../hooks/useMyLocation';
import { usePickParcel } from '../hooks/usePickParcel';
import { usePlan, usePlanQuery } from '../hooks/usePlan';
import { readCadastreView } from '../services/mapCadastreView';

export function PickFromMapScreen() {
  const formatters = useFormatters();
  const { t } = formatters;
  const { meta, neighbourhoods } = usePlan();
  const planBounds = getPlanCamera(meta.bounds);
  const camera = useMapCamera(planBounds, PICK_PANEL_OVERLAP);
  const { viewport } = camera;
  const myLocation = useMyLocation(camera);
  const viewQuery = usePlanQuery(
    ['cadastreView', viewport],
    (plan) => readCadastreView(plan, viewport),
    { keepsPreviousData: true },
  );
  const view = viewQuery.data;
  const pickParcel = usePickParcel(camera, viewQuery);

  const labels = [
    ...(view ? createCadastreLabels(formatters, view) : []),
    ...createNeighbourhoodLabels(formatters, neighbourhoods, viewport.metresPerPoint),
  ];
  return (
    <Screen surface="chrome">
      <ScreenHeader
        hasBackButton
        title={t('query.pickFromMap')}
        pill={<CreditPill />}
        trailing={
          <IconButton
            icon="fit-to-screen-outline"
            label={t('map.showPlan')}
            onPress={() => camera.moveToBounds(planBounds)}
          />
        }
      />
      <PlanMap
        camera={camera}
        drawingQuery={viewQuery}
        labels={labels}
        userPosition={myLocation.position}
        clearsPill
        onPress={pickParcel}
      />
      <PickPanel showsParcels={view?.showsParcels ?? false} myLocation={myLocation} />
    </Screen>
  );
}
