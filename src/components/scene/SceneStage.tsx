import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraMove, SceneFailure } from '../../domain/scene/messages';
import { type SceneInput, useSceneConnection } from '../../hooks/useSceneConnection';
import { useSceneGesture } from '../../hooks/useSceneGesture';
import { useServices } from '../../platform/services';
import { surfaces } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { SampleDataTag } from '../common/SampleDataTag';
import { Compass } from './Compass';
import { floatingStyles } from './floatingStyles';

/** Keeps the scene's labels below the sample tag and the compass. */
const TOP_INSET = 56;

interface SceneStageProps extends Omit<SceneInput, 'insets'> {
  label: string;
  onFailure: (failure: SceneFailure) => void;
  /** The controls at the bottom. */
  children: ReactNode;
}

/** One run of the scene view, with its gestures, compass and loading state. */
export function SceneStage({ label, onFailure, children, ...input }: SceneStageProps) {
  const { t } = useTranslation();
  const { SceneView } = useServices();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.medium);
  const [controlsHeight, setControlsHeight] = useState(0);
  const insets = { top: TOP_INSET, bottom: controlsHeight };
  const { viewRef, isShown, headingDegrees, sendCommand, handleEvent } = useSceneConnection(
    { ...input, insets },
    onFailure,
  );
  const gesture = useSceneGesture(
    useCallback((move: CameraMove) => sendCommand({ type: 'moveCamera', move }), [sendCommand]),
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.stage}>
      <View aria-hidden style={styles.scene}>
        <SceneView ref={viewRef} onEvent={handleEvent} />
      </View>
      {isShown ? (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={label}
            accessibilityHint={t('scene.gestureHint')}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      ) : (
        <View style={[floatingStyles.centered, styles.loading, { paddingBottom: controlsHeight }]}>
          <ActivityIndicator size={32} />
          <AppText variant="cardTitle" isCentered>
            {t('scene.loading')}
          </AppText>
          <AppText tone="secondaryText" isCentered>
            {t('scene.gestureHint')}
          </AppText>
        </View>
      )}
      <View style={styles.top}>
        <View style={styles.tag}>
          <SampleDataTag />
        </View>
        <Compass
          headingDegrees={headingDegrees}
          sun={input.sun}
          onPress={() => sendCommand({ type: 'faceNorth' })}
        />
      </View>
      <View
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        style={[styles.controls, { paddingBottom }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'space-between' },
  scene: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  loading: {
    ...StyleSheet.absoluteFill,
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    backgroundColor: surfaces.chrome.background,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
    padding: spacing.medium,
    pointerEvents: 'box-none',
  },
  tag: { flex: 1, pointerEvents: 'none' },
  controls: { gap: 6, paddingHorizontal: spacing.medium, pointerEvents: 'box-none' },
});
