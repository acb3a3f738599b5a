import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../platform/services';
import type { UpdateFailure } from '../../services/planUpdater';
import { useAppStore } from '../../stores/storesContext';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** The bar is indeterminate without `percent`. */
function UpdateProgress({ label, percent }: { label: string; percent?: number }) {
  const { formatPercent } = useFormatters();
  const { divider } = useSurfaceColors();
  useAnnouncement(label);
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <AppText weight="semibold" style={styles.label}>
          {label}
        </AppText>
        {Boolean(percent) && <AppText tone="secondaryText">{formatPercent(percent ?? 0)}</AppText>}
      </View>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          indeterminate={percent === undefined}
          progress={(percent ?? 0) / 100}
          color={colors.primary}
          style={[styles.track, { backgroundColor: divider }]}
        />
      </View>
    </View>
  );
}

function UpdateFailureNotice({ failure, hasRetry }: { failure: UpdateFailure; hasRetry: boolean }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const storeUrl = useServices().storeReview.getStoreUrl();
  const checkForUpdate = useAppStore('planUpdate', (state) => state.checkForUpdate);
  const isOffline = failure === 'connection';
  const retry = () => void checkForUpdate({ isManual: true });
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : undefined}
      title={t(isOffline ? 'common.needsConnection' : 'updates.failed')}
      message={t(`updates.failures.${failure}`)}
      action={
        failure === 'unknownFormat' && storeUrl ? (
          <Button variant="text" label={t('updates.updateApp')} onPress={() => openUrl(storeUrl)} />
        ) : (
          hasRetry && <Button variant="text" label={t('common.retry')} onPress={retry} />
        )
      }
    />
  );
}

/** The progress or the failure of a plan update. Renders nothing at other times. */
export function PlanUpdateStatus({ hasRetry = true }: { hasRetry?: boolean }) {
  const { t } = useTranslation();
  const status = useAppStore('planUpdate', (state) => state.status);
  switch (status.phase) {
    case 'checking':
      return <UpdateProgress label={t('updates.checking')} />;
    case 'downloading': {
      const { version, percent } = status;
      const label = t(percent < 100 ? 'updates.downloading' : 'updates.verifying', { version });
      return <UpdateProgress label={label} percent={percent} />;
    }
    case 'failed':
      return <UpdateFailureNotice failure={status.failure} hasRetry={hasRetry} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small, paddingVertical: spacing.medium },
  texts: { flexDirection: 'row', gap: spacing.small },
  label: { flex: 1 },
  track: { height: 6, borderRadius: 3 },
});
