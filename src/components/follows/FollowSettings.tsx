import { useNavigation } from '@react-navigation/native';

import { hasUnseenChange } from '../../domain/follows/follow';
import { useFollowActions } from '../../hooks/useFollows';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useAppStore } from '../../stores/storesContext';
import { ListGroup, ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { AlertsOffNotice } from './AlertsOffNotice';

export function FollowSettings() {
  const { t, formatInteger } = useFormatters();
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const { turnOnAlerts } = useFollowActions();
  const notificationsOn = useAppStore('settings', (state) => state.notificationsOn);
  const follows = useAppStore('follows', (state) => state.list.follows);
  const count = follows.filter(hasUnseenChange).length;
  return (
    <>
      <ListGroup title={t('follows.alerts.group')}>
        <ListRow
          icon={count > 0 ? 'map-marker-alert' : 'map-marker-multiple-outline'}
          title={t('follows.title')}
          subtitle={count > 0 ? t('follows.changedCount', { count }) : undefined}
          value={follows.length > 0 ? formatInteger(follows.length) : undefined}
          onPress={() => navigation.navigate('FollowedParcels')}
        />
        <SwitchRow
          icon="bell-outline"
          title={t('follows.alerts.title')}
          isOn={notificationsOn}
          onChange={(isOn) =>
            isOn ? turnOnAlerts() : void saveSettings({ notificationsOn: false })
          }
        />
      </ListGroup>
      {notificationsOn && <AlertsOffNotice />}
    </>
  );
}
