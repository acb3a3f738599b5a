import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePlan } from '../../hooks/usePlan';
import { colors } from '../../theme/colors';
import { OverlayTag } from './OverlayTag';

/** Says that the plan is a sample. Renders nothing for an official plan. */
export function SampleDataTag({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (!usePlan().meta.isSample) return null;
  return (
    <OverlayTag
      icon="flask-outline"
      text={t('common.sampleData')}
      color={colors.onHighlight}
      backgroundColor={colors.highlight}
      style={style}
    />
  );
}
