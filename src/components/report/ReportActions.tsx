import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useFormatters } from '../../hooks/useFormatters';
import type { PreparedReport } from '../../hooks/useReport';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { BottomPanel } from '../common/Screen';
import { ShareButtons } from './ShareButtons';

export function ReportActions({ report }: { report: PreparedReport }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { runningAction, saveDocument, shareDocument } = useDocumentActions();
  const { document, pageCount, omittedCount } = report;
  return (
    <BottomPanel>
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          message={t('report.omittedParcels', { total: formatInteger(omittedCount) })}
        />
      )}
      <View style={styles.row}>
        <Icon name="file-document-outline" size={18} tone="link" />
        <AppText weight="semibold" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {`${document.baseName}.${document.format}`}
        </AppText>
        <AppText variant="caption" tone="secondaryText" style={styles.pageCount}>
          {t('report.pageCount', { count: pageCount })}
        </AppText>
      </View>
      <ShareButtons
        alternative={{
          label: t('report.save'),
          icon: 'tray-arrow-down',
          isBusy: runningAction === 'save',
          onPress: () => void saveDocument(document),
        }}
        isSharing={runningAction === 'share'}
        onShare={() => void shareDocument(document)}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fileName: { flexShrink: 1 },
  pageCount: { flexShrink: 0, marginStart: 'auto' },
});
