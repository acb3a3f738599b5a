import { useTranslation } from 'react-i18next';

import { useFollowActions } from '../../hooks/useFollows';
import { useAppStore } from '../../stores/storesContext';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Renders only while there are follows, and the setting or the system stops their alerts. */
export function AlertsOffNotice() {
  const { t } = useTranslation();
  const { turnOnAlerts } = useFollowActions();
  const notificationsOn = useAppStore('settings', (state) => state.notificationsOn);
  const permission = useAppStore('follows', (state) => state.permission);
  const hasFollows = useAppStore('follows', (state) => state.list.follows.length > 0);
  if (!hasFollows || (notificationsOn && permission === 'granted')) return null;
  const label = t(
    permission === 'blocked' ? 'follows.alerts.openSettings' : 'follows.alerts.turnOn',
  );
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('follows.alerts.off')}
      message={t('follows.alerts.offHint')}
      action={<Button variant="text" label={label} onPress={turnOnAlerts} />}
    />
  );
}
