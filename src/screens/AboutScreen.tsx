import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { ListGroup, ListRow } from '../components/common/ListRow';
import { Logo } from '../components/common/Logo';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PlanFootnote } from '../components/result/PlanFootnote';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { usePlan } from '../hooks/usePlan';
import { useServices } from '../platform/services';
import { spacing } from '../theme/metrics';

function TextCard({ title, paragraphs }: { title: string; paragraphs: (string | null)[] }) {
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {paragraphs.filter(Boolean).map((paragraph) => (
        <AppText key={paragraph} tone="bodyText">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { meta } = usePlan();
  const { appVersion, linkBaseUrl } = useServices().config;
  const openUrl = useOpenUrl();
  return (
    <Screen surface="document">
      <ScreenHeader hasBackButton title={t('account.about.title')} />
      <ScreenScroll>
        <View style={styles.identity}>
          <Logo size={72} />
          <AppText variant="keyFigure">{t('common.appName')}</AppText>
          <AppText variant="caption" tone="secondaryText">
            {t('account.about.version', { version: appVersion })}
          </AppText>
          <AppText tone="bodyText" isCentered>
            {t('account.about.summary')}
          </AppText>
        </View>
        <TextCard
          title={t('account.about.disclaimer')}
          paragraphs={[t('common.disclaimer'), t('account.about.advice')]}
        />
        <ListGroup title={t('account.about.terms')}>
          <ListRow title={t('result.rights.far')} subtitle={t('account.about.far')} />
          <ListRow title={t('result.rights.coverage')} subtitle={t('account.about.coverage')} />
          <ListRow title={t('common.article18')} subtitle={t('account.about.article18')} />
        </ListGroup>
        <TextCard
          title={t('account.about.sources')}
          paragraphs={[
            meta.attribution,
            t('account.about.legendSource'),
            t('account.about.translations'),
          ]}
        />
        <ListGroup>
          <ListRow
            icon="file-document-outline"
            title={t('account.about.termsOfUse')}
            onPress={() => openUrl(`${linkBaseUrl}/terms`)}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('auth.privacy')}
            onPress={() => openUrl(`${linkBaseUrl}/privacy`)}
          />
        </ListGroup>
        <PlanFootnote plan={meta} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.medium },
});
