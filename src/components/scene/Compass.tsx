import { useTranslation } from 'react-i18next';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { SunPosition } from '../../domain/scene/sun';
import { colors, surfaces } from '../../theme/colors';
import { Touchable } from '../common/Touchable';
import { floatingStyles } from './floatingStyles';

const DIAL_SIZE = 44;
const SUN_ORBIT_RADIUS = 17;

interface CompassProps {
  headingDegrees: SharedValue<number>;
  sun: SunPosition;
  onPress: () => void;
}

/** A needle that points north, and a dot that shows where the sun stands while it is up. */
export function Compass({ headingDegrees, sun, onPress }: CompassProps) {
  const { t } = useTranslation();
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDegrees.get()}deg` }],
  }));
  const azimuthRadians = (sun.azimuthDegrees * Math.PI) / 180;
  return (
    <Touchable
      aria-label={t('scene.compass')}
      onPress={onPress}
      style={[floatingStyles.capsule, floatingStyles.centered]}
    >
      <Animated.View testID="compass-dial" style={rotation}>
        <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-22 -22 44 44">
          <Circle r={SUN_ORBIT_RADIUS} fill="none" stroke={surfaces.chrome.fieldBorder} />
          <Path d="M0 -13 4.5 0H-4.5Z" fill={surfaces.chrome.danger} />
          <Path d="M0 13 4.5 0H-4.5Z" fill={surfaces.chrome.bodyText} />
          {sun.altitudeDegrees > 0 && (
            <Circle
              cx={SUN_ORBIT_RADIUS * Math.sin(azimuthRadians)}
              cy={-SUN_ORBIT_RADIUS * Math.cos(azimuthRadians)}
              r={3.5}
              fill={colors.highlight}
            />
          )}
        </Svg>
      </Animated.View>
    </Touchable>
  );
}
