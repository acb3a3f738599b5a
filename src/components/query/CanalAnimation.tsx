import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Bounds } from '../../domain/geometry';
import { usePlanQuery } from '../../hooks/usePlan';
import { type CanalRoute, getRoutePose, traceCanalRoute } from '../../report/canalRoute';
import { createSectionCanvas } from '../../report/sectionCanvas';
import { getWaterway } from '../../services/planShapes';
import { colors } from '../../theme/colors';

const CYCLE_DURATION_MS = 40_000;
const SPRITE_SIZE = 40;

/** `phase` is the start along the route; `offset` is the distance from the centre line. */
const SPRITES = [
  { kind: 'ripple', phase: 0.05, offset: -4, speed: 2 },
  { kind: 'ripple', phase: 0.3, offset: 14, speed: 2 },
  { kind: 'ripple', phase: 0.55, offset: -16, speed: 2 },
  { kind: 'ripple', phase: 0.8, offset: 5, speed: 2 },
  { kind: 'ship', phase: 0.3, offset: 11, speed: 1 },
  { kind: 'ship', phase: 0.72, offset: -11, speed: -1 },
] as const;

interface SpriteProps {
  sprite: (typeof SPRITES)[number];
  route: CanalRoute;
  progress: SharedValue<number>;
}

function Sprite({ sprite, route, progress }: SpriteProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = (sprite.phase + progress.get() * sprite.speed + 2) % 1;
    const { x, y, angle } = getRoutePose(route, fraction);
    return {
      transform: [
        { translateX: x - SPRITE_SIZE / 2 },
        { translateY: y - SPRITE_SIZE / 2 },
        { rotate: `${angle}rad` },
        { translateY: sprite.offset },
        { scaleX: Math.sign(sprite.speed) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.sprite, animatedStyle]}>
      <Svg width={SPRITE_SIZE} height={SPRITE_SIZE}>
        {sprite.kind === 'ship' ? (
          <>
            <Path d="M16 17.5L0 14v12l16-3.5z" fill={colors.onPrimary} fillOpacity={0.3} />
            <Path d="M13 16.5h19l6 3.5-6 3.5H13z" fill={colors.outlineCasing} />
            <Path d="M15 18h3v4h-3z" fill={colors.onPrimary} />
            <Path d="M19.5 18h5v4h-5zM25.5 18h5v4h-5z" fill={colors.highlight} />
          </>
        ) : (
          <Path
            d="M18 13q3 3.5 0 7t0 7"
            fill="none"
            stroke={colors.onPrimary}
            strokeOpacity={0.35}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </Animated.View>
  );
}

interface CanalAnimationProps {
  bounds: Bounds;
  width: number;
  height: number;
}

/** Moves ripples and ships along the canal of a drawing, with the bridges above them. */
export function CanalAnimation({ bounds, width, height }: CanalAnimationProps) {
  const { data: waterway } = usePlanQuery(['waterway'], getWaterway);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const canvas = useMemo(() => createSectionCanvas(bounds, width, height), [bounds, width, height]);
  const route = useMemo(
    () => waterway?.centerLine && traceCanalRoute(canvas, waterway.centerLine, SPRITE_SIZE),
    [canvas, waterway],
  );
  const isMoving = Boolean(route) && isFocused && !isMotionReduced;

  useEffect(() => {
    if (!isMoving) return;
    progress.set(0);
    progress.set(
      withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(progress);
  }, [isMoving, progress]);

  if (!waterway || !route) return null;
  const bridgePath = waterway.bridges.map(({ geometry }) => canvas.traceLine(geometry.coordinates));
  return (
    <View aria-hidden style={[styles.layer, { direction: 'ltr' }]}>
      {SPRITES.map((sprite, index) => (
        <Sprite key={index} sprite={sprite} route={route} progress={progress} />
      ))}
      <View>
        <Svg width={width} height={height}>
          <Path d={bridgePath.join('')} fill="none" stroke={colors.bridge} strokeWidth={5} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  sprite: { position: 'absolute' },
});
