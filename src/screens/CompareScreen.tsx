import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { SampleDataTag } from '../components/common/SampleDataTag';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import {
  ComparisonColumnHeader,
  ComparisonThumbnail,
} from '../components/compare/ComparisonColumnHeader';
import { ComparisonTable } from '../components/compare/ComparisonTable';
import { DisclaimerBanner } from '../components/result/DisclaimerBanner';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { PlanFootnote } from '../components/result/PlanFootnote';
import { PlanStatusNotice } from '../components/result/PlanStatusNotice';
import { useParcelResults, usePlan } from '../hooks/usePlan';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme/metrics';

export function CompareScreen({ route }: RootScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { meta } = usePlan();
  const { width } = useWindowDimensions();
  const query = useParcelResults(route.params.oldParcelIds);
  const results = query.data ?? [];
  const columnWidth = (width - 2 * spacing.page + spacing.small) / results.length - spacing.small;
  return (
    <Screen surface="chrome">
      <ScreenHeader hasBackButton title={t('compare.action')}>
        <View style={styles.columns}>
          {results.map(({ oldParcel }) => (
            <ComparisonColumnHeader key={oldParcel.id} oldParcelId={oldParcel.id} />
          ))}
        </View>
      </ScreenHeader>
      <DisclaimerBanner />
      {results.length > 0 ? (
        <ScreenScroll>
          <SampleDataTag />
          <PlanStatusNotice plan={meta} />
          <View style={styles.columns}>
            {results.map((result) => (
              <ComparisonThumbnail key={result.oldParcel.id} result={result} width={columnWidth} />
            ))}
          </View>
          <ComparisonTable results={results} />
          <AppText variant="caption" tone="secondaryText">
            {t('compare.footnote')}
          </AppText>
          <PlanFootnote plan={meta} />
        </ScreenScroll>
      ) : (
        <ParcelResultState query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: spacing.small } });
