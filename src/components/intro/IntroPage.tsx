import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { EdgeFade } from './illustrationParts';
import { MapIllustration } from './MapIllustration';
import { QueryIllustration } from './QueryIllustration';
import { ReportIllustration } from './ReportIllustration';

const ILLUSTRATIONS = {
  query: QueryIllustration,
  map: MapIllustration,
  report: ReportIllustration,
};

export type IntroTopic = keyof typeof ILLUSTRATIONS;

export function IntroPage({ topic, width }: { topic: IntroTopic; width: number }) {
  const { t } = useTranslation();
  const Illustration = ILLUSTRATIONS[topic];
  const isNarrow = useIsNarrowWindow();
  const headlineProps = {
    variant: isNarrow ? 'keyFigure' : 'headline',
    maxFontSizeMultiplier: 1.15,
  } as const;
  return (
    <View style={[styles.page, { width }]}>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <Illustration />
        </View>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <EdgeFade id={`${topic}-fade`} />
          </Svg>
        </View>
      </View>
      <View style={styles.texts}>
        <Badge label={t(`intro.${topic}.tag`)} />
        <View accessible role="heading" style={styles.headline}>
          <AppText {...headlineProps}>{t(`intro.${topic}.firstLine`)}</AppText>
          <AppText {...headlineProps} tone="link">
            {t(`intro.${topic}.secondLine`)}
          </AppText>
        </View>
        <AppText variant="field" tone="secondaryText" maxFontSizeMultiplier={1.3}>
          {t(`intro.${topic}.body`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  illustration: { flex: 1, overflow: 'hidden' },
  texts: { alignItems: 'flex-start', gap: spacing.small, paddingHorizontal: spacing.large },
  headline: { alignSelf: 'stretch' },
});
