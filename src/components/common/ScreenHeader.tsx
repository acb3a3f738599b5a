import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, surfaces } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** A capital label above the title. */
  overline?: string;
  /** Follows the overline. */
  badge?: ReactNode;
  hasBackButton?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A 44-point control that straddles the rule. */
  pill?: ReactNode;
  /** Pinned content below the title. */
  children?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

/** The slate header with the blue rule. */
export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, overline, badge, hasBackButton, leading, trailing, pill, children } = props;
  const paddingTop = useSafeAreaInsets().top + spacing.small;
  const paddingBottom = pill ? spacing.page : 10;
  return (
    <SurfaceContext value="chrome">
      <View style={[styles.header, { paddingTop, paddingBottom }]}>
        <View style={styles.titleRow}>
          {hasBackButton ? <BackButton /> : leading}
          <View style={styles.titles}>
            {overline !== undefined && (
              <View style={styles.overline}>
                <AppText variant="label" maxFontSizeMultiplier={1}>
                  {overline}
                </AppText>
                {badge}
              </View>
            )}
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
          </View>
          {trailing}
        </View>
        {children}
      </View>
      {pill && <View style={styles.pillAnchor}>{pill}</View>}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.page,
    backgroundColor: surfaces.chrome.surface,
    borderBottomWidth: sizes.headerRule,
    borderColor: colors.rule,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  titles: { flex: 1 },
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  // A sibling of the header, since Android ignores touches outside a parent's bounds.
  pillAnchor: {
    height: sizes.touchTarget,
    marginVertical: -sizes.touchTarget / 2,
    alignItems: 'center',
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
