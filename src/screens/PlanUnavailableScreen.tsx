import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PlanUpdateStatus } from '../components/account/PlanUpdateStatus';
import { Button } from '../components/common/Button';
import { Logo } from '../components/common/Logo';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateMessage } from '../components/common/StateMessage';
import { useAppStore, useStores } from '../stores/storesContext';

const FAILURE_ICONS = {
  missing: 'cloud-download-outline',
  damaged: 'database-alert-outline',
  unknownFormat: 'cellphone-arrow-down',
} as const;

/** Replaces the navigator while no plan package can be opened. */
export function PlanUnavailableScreen() {
  const { t } = useTranslation();
  const { plan, planUpdate } = useStores();
  const failure = useAppStore('plan', (state) => state.failure ?? 'missing');
  const phase = useAppStore('planUpdate', (state) => state.status.phase);
  const reload = useMutation({ mutationFn: () => plan.getState().load() });
  return (
    <Screen surface="chrome">
      <ScreenHeader title={t('common.appName')} leading={<Logo size={32} />} />
      <ScreenScroll>
        <StateMessage
          icon={FAILURE_ICONS[failure]}
          title={t(`updates.unavailable.${failure}.title`)}
          message={t(`updates.unavailable.${failure}.body`)}
        >
          <PlanUpdateStatus hasRetry={false} />
          {phase !== 'checking' && phase !== 'downloading' && (
            <>
              <Button
                icon="download"
                label={t('updates.download')}
                onPress={() => void planUpdate.getState().checkForUpdate({ isManual: true })}
              />
              <Button
                variant="outlined"
                icon="refresh"
                label={t('common.retry')}
                isBusy={reload.isPending}
                onPress={() => reload.mutate()}
              />
            </>
          )}
        </StateMessage>
      </ScreenScroll>
    </Screen>
  );
}
