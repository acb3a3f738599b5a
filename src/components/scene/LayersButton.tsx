import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SceneSettings } from '../../domain/scene/messages';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

export type SceneLayers = Pick<SceneSettings, 'isRoadLayerOn' | 'isZoningLayerOn'>;

interface LayersButtonProps {
  layers: SceneLayers;
  onChange: (layers: SceneLayers) => void;
}

export function LayersButton({ layers, onChange }: LayersButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="layers-outline"
        label={t('scene.layers')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('scene.layers')} onClose={() => setIsSheetOpen(false)}>
          <View>
            <SwitchRow
              icon="palette-outline"
              title={t('scene.zoningLayer')}
              isOn={layers.isZoningLayerOn}
              onChange={(isZoningLayerOn) => onChange({ ...layers, isZoningLayerOn })}
            />
            <SwitchRow
              icon="road-variant"
              title={t('scene.roadLayer')}
              isOn={layers.isRoadLayerOn}
              onChange={(isRoadLayerOn) => onChange({ ...layers, isRoadLayerOn })}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
