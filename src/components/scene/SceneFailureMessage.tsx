import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SceneFailure } from '../../domain/scene/messages';
import { Button } from '../common/Button';
import { ScreenScroll } from '../common/Screen';
import { StateMessage } from '../common/StateMessage';

interface SceneFailureMessageProps {
  failure: SceneFailure;
  oldParcelId: string;
  onRetry: () => void;
}

export function SceneFailureMessage({ failure, oldParcelId, onRetry }: SceneFailureMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <StateMessage
        icon="cube-off-outline"
        title={t(`scene.failures.${failure}.title`)}
        message={t(`scene.failures.${failure}.body`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <Button
          label={t('scene.openMap')}
          icon="map-outline"
          variant="outlined"
          onPress={() => navigation.navigate('Map', { oldParcelId }, { pop: true })}
        />
      </StateMessage>
    </ScreenScroll>
  );
}
