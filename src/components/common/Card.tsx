import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';

interface CardProps extends ViewProps {
  /** Blue outline and tint, for the key figure of a screen. */
  isEmphasized?: boolean;
}

export function Card({ isEmphasized, style, ...viewProps }: CardProps) {
  const { surface, tint, divider } = useSurfaceColors();
  const cardColors = isEmphasized
    ? { backgroundColor: tint, borderColor: colors.rule }
    : { backgroundColor: surface, borderColor: divider };
  return <View {...viewProps} style={[styles.card, cardColors, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: spacing.small, borderRadius: radii.card, borderWidth: 1 },
});
