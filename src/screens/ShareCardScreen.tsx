import { setStringAsync } from 'expo-clipboard';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { BottomPanel, Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ShareButtons } from '../components/report/ShareButtons';
import { ShareCard } from '../components/report/ShareCard';
import { ShareCardStage } from '../components/report/ShareCardStage';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { useParcelName } from '../hooks/useParcelName';
import { usePlanQuery } from '../hooks/usePlan';
import { useShowToast } from '../hooks/useShowToast';
import type { RootScreenProps } from '../navigation/routes';
import { useServices } from '../platform/services';
import { createBaseName } from '../report/fileName';
import { type CardData, findCardData } from '../services/reportRepository';

export function ShareCardScreen({ route }: RootScreenProps<'ShareCard'>) {
  const { oldParcelId } = route.params;
  const { t } = useTranslation();
  const { linkBaseUrl } = useServices().config;
  const { fullName } = useParcelName(oldParcelId);
  const showToast = useShowToast();
  const { runningAction, shareView } = useDocumentActions();
  const cardRef = useRef<View>(null);
  const query = usePlanQuery(['card', oldParcelId], (plan) =>
    findCardData(plan, oldParcelId, linkBaseUrl),
  );
  const card = query.data;

  function shareCard({ result, link }: CardData): void {
    if (!cardRef.current) return;
    const text = t('report.card.message', { parcel: fullName, link });
    void shareView({
      view: cardRef.current,
      baseName: createBaseName([result], new Date()),
      message: result.plan.isSample ? `${t('common.sampleData')}\n${text}` : text,
    });
  }

  async function copyLink(link: string): Promise<void> {
    const isCopied = await setStringAsync(link).catch(() => false);
    showToast({ message: t(isCopied ? 'report.card.linkCopied' : 'report.card.copyFailed') });
  }

  return (
    <Screen surface="chrome">
      <ScreenHeader hasBackButton title={t('report.card.title')} />
      <ScreenScroll>
        {card ? (
          <ShareCardStage>
            <ShareCard ref={cardRef} data={card} />
          </ShareCardStage>
        ) : (
          <ParcelResultState query={query} />
        )}
      </ScreenScroll>
      {card && (
        <BottomPanel>
          <ShareButtons
            alternative={{
              label: t('report.card.copyLink'),
              icon: 'link-variant',
              onPress: () => void copyLink(card.link),
            }}
            isSharing={runningAction === 'share'}
            onShare={() => shareCard(card)}
          />
        </BottomPanel>
      )}
    </Screen>
  );
}
