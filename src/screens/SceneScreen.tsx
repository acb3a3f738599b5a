import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { LayersButton } from '../components/scene/LayersButton';
import { SceneExplorer } from '../components/scene/SceneExplorer';
import { SceneFailureMessage } from '../components/scene/SceneFailureMessage';
import { useParcelName } from '../hooks/useParcelName';
import { useParcelResult, usePlanQuery } from '../hooks/usePlan';
import type { RootScreenProps } from '../navigation/routes';
import { getWaterway } from '../services/planShapes';

/** `useOpenParcel` charges before this screen opens, so nothing here, a retry included, can. */
export function SceneScreen({ route }: RootScreenProps<'Scene'>) {
  const { t } = useTranslation();
  const { oldParcelId } = route.params;
  const { fullName } = useParcelName(oldParcelId);
  const [layers, setLayers] = useState({ isRoadLayerOn: true, isZoningLayerOn: true });
  const resultQuery = useParcelResult(oldParcelId);
  const waterwayQuery = usePlanQuery(['waterway'], getWaterway);
  const result = resultQuery.data;
  return (
    <Screen surface="chrome">
      <ScreenHeader
        hasBackButton
        overline={t('scene.title')}
        title={fullName}
        trailing={<LayersButton layers={layers} onChange={setLayers} />}
      />
      {result && waterwayQuery.data ? (
        <ErrorBoundary
          key={oldParcelId}
          fallbackRender={({ resetErrorBoundary }) => (
            <SceneFailureMessage
              failure="error"
              oldParcelId={oldParcelId}
              onRetry={() => resetErrorBoundary()}
            />
          )}
        >
          <SceneExplorer result={result} waterway={waterwayQuery.data} layers={layers} />
        </ErrorBoundary>
      ) : (
        <ScreenScroll>
          <ParcelResultState query={result ? waterwayQuery : resultQuery} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
