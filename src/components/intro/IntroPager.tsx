import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../platform/services';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { IntroPage, type IntroTopic } from './IntroPage';

const TOPICS: IntroTopic[] = ['query', 'map', 'report'];
/** A swipe lands where its velocity would carry it in this time. */
const SWIPE_PROJECTION_SECONDS = 0.2;
const DOT_SIZE = 7;

export const INTRO_PAGE_COUNT = TOPICS.length;

function PageDot({ index, position }: { index: number; position: SharedValue<number> }) {
  const animatedStyle = useAnimatedStyle(() => {
    const nearness = Math.max(0, 1 - Math.abs(position.get() - index));
    return { width: DOT_SIZE * (1 + 2 * nearness), opacity: 0.3 + 0.7 * nearness };
  });
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

interface IntroPagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** Uses a pan gesture, since right-to-left scroll offsets differ between iOS and Android. */
export function IntroPager({ pageIndex, onPageChange }: IntroPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pageOffset = useServices().layoutDirection.isRightToLeft ? width : -width;
  const position = useSharedValue(pageIndex);

  useEffect(() => position.set(withTiming(pageIndex)), [pageIndex, position]);

  const swipe = Gesture.Pan()
    .withTestId('intro-swipe')
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex + translationX / pageOffset, 0, INTRO_PAGE_COUNT - 1));
    })
    .onEnd(({ translationX, velocityX }) => {
      const pageDistance = (translationX + velocityX * SWIPE_PROJECTION_SECONDS) / pageOffset;
      const step = Math.sign(Math.round(pageDistance));
      const nextIndex = Math.max(0, Math.min(pageIndex + step, INTRO_PAGE_COUNT - 1));
      position.set(withTiming(nextIndex));
      scheduleOnRN(onPageChange, nextIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * pageOffset }],
  }));

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.track, trackStyle]}>
            {TOPICS.map((topic, index) => (
              <View key={topic} aria-hidden={index !== pageIndex}>
                <IntroPage topic={topic} width={width} />
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        accessible
        aria-label={t('intro.pageIndicator', { page: pageIndex + 1, pageCount: INTRO_PAGE_COUNT })}
        style={styles.dots}
      >
        {TOPICS.map((topic, index) => (
          <PageDot key={topic} index={index} position={position} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
  dots: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.large, paddingVertical: 20 },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: colors.accent },
});
