import { useTranslation } from 'react-i18next';

import { BelowTheFold } from '../components/common/BelowTheFold';
import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ZoningChangeCard } from '../components/follows/ZoningChangeCard';
import { ExportKmlButton } from '../components/report/ExportKmlButton';
import { AllocationSection } from '../components/result/AllocationSection';
import { DisclaimerBanner } from '../components/result/DisclaimerBanner';
import { NearbySection } from '../components/result/NearbySection';
import { OverlapSection } from '../components/result/OverlapSection';
import { ParcelHeader } from '../components/result/ParcelHeader';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { PlanFootnote } from '../components/result/PlanFootnote';
import { PlanStatusNotice } from '../components/result/PlanStatusNotice';
import { ResultActions } from '../components/result/ResultActions';
import { ResultDrawing } from '../components/result/ResultDrawing';
import { UnlockWindowNote } from '../components/store/UnlockWindowNote';
import { useParcelResult } from '../hooks/usePlan';
import type { RootScreenProps } from '../navigation/routes';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { oldParcelId } = route.params;
  const query = useParcelResult(oldParcelId);
  const result = query.data;
  const startNewQuery = () =>
    navigation.popTo('Tabs', { screen: 'Home', params: { isNewQuery: true } });
  return (
    <Screen surface="chrome">
      <ParcelHeader
        oldParcelId={oldParcelId}
        oldParcel={result?.oldParcel}
        hasArticle18Badge={result?.oldParcel.isArticle18}
        trailing={<IconButton icon="magnify" label={t('query.new')} onPress={startNewQuery} />}
      />
      <DisclaimerBanner />
      {result ? (
        <>
          <ScreenScroll key={oldParcelId}>
            <ResultDrawing result={result} />
            <PlanStatusNotice plan={result.plan} />
            <ZoningChangeCard result={result} />
            {result.isAllocationUnknown && (
              <Notice tone="warning" message={t('result.allocationUnknown')} />
            )}
            {result.allocation && (
              <AllocationSection
                allocation={result.allocation}
                oldNeighbourhoodId={result.neighbourhood.id}
              />
            )}
            <OverlapSection result={result} />
            <BelowTheFold>
              <NearbySection result={result} />
            </BelowTheFold>
            <ExportKmlButton result={result} />
            <UnlockWindowNote oldParcelId={oldParcelId} />
            <PlanFootnote plan={result.plan} />
          </ScreenScroll>
          <ResultActions oldParcelId={oldParcelId} />
        </>
      ) : (
        <ScreenScroll>
          <ParcelResultState query={query} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
