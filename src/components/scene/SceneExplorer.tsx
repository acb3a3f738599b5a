import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParcelResult } from '../../domain/parcelResult';
import type { Waterway } from '../../domain/plan';
import type { SceneFailure } from '../../domain/scene/messages';
import { useParcelName } from '../../hooks/useParcelName';
import { useSceneSite } from '../../hooks/useSceneSite';
import { useSunClock } from '../../hooks/useSunClock';
import { FactsCard, NoParcelCard } from './FactsCard';
import type { SceneLayers } from './LayersButton';
import { SceneFailureMessage } from './SceneFailureMessage';
import { SceneStage } from './SceneStage';
import { SunClockBar } from './SunClockBar';
import { ViewpointBar } from './ViewpointBar';

interface SceneExplorerProps {
  result: ParcelResult;
  waterway: Waterway;
  layers: SceneLayers;
}

/** Holds the viewpoint and the clock, so that both survive a restart of the scene view. */
export function SceneExplorer({ result, waterway, layers }: SceneExplorerProps) {
  const { t } = useTranslation();
  const { fullName } = useParcelName(result.oldParcel.id);
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<SceneFailure | null>(null);
  const scene = useSceneSite(result, waterway);
  const clock = useSunClock(result.oldParcel.labelPosition);

  // A hidden WebGL view under a live map could exhaust the phone's memory.
  if (!isFocused) return null;
  if (failure || scene.hasReadError) {
    return (
      <SceneFailureMessage
        failure={failure ?? 'error'}
        oldParcelId={result.oldParcel.id}
        onRetry={() => {
          setFailure(null);
          scene.retryRead();
        }}
      />
    );
  }
  const facts = scene.newParcel ? (
    <FactsCard
      result={result}
      newParcels={scene.newParcels}
      newParcel={scene.newParcel}
      massResult={scene.massResult}
      onSelectParcel={scene.selectParcel}
    />
  ) : (
    <NoParcelCard result={result} />
  );
  return (
    <SceneStage
      {...layers}
      label={t('scene.viewLabel', { parcel: fullName })}
      site={scene.site}
      selection={scene.selection}
      sun={clock.sun}
      onFailure={setFailure}
    >
      {scene.viewpoint.kind === 'parcel' && facts}
      <SunClockBar clock={clock} />
      <ViewpointBar
        viewpoints={scene.viewpoints}
        selectedId={scene.viewpoint.id}
        onSelect={scene.selectViewpoint}
      />
    </SceneStage>
  );
}
