import { useFormatters } from '../../hooks/useFormatters';
import { usePlan } from '../../hooks/usePlan';
import { formatPlanVersion } from '../../i18n/resultText';
import { useAppStore } from '../../stores/storesContext';
import { Icon } from '../common/Icon';
import { ListGroup, ListRow } from '../common/ListRow';
import { PlanUpdateStatus } from './PlanUpdateStatus';

export function PlanUpdateCard() {
  const formatters = useFormatters();
  const { t } = formatters;
  const { meta } = usePlan();
  const phase = useAppStore('planUpdate', (state) => state.status.phase);
  const checkForUpdate = useAppStore('planUpdate', (state) => state.checkForUpdate);
  const isCurrent = phase === 'current';
  const isBusy = phase === 'checking' || phase === 'downloading';
  return (
    <>
      <ListGroup title={t('updates.title')}>
        <ListRow
          icon="layers-outline"
          title={meta.isSample ? t('common.sampleData') : meta.name}
          subtitle={formatPlanVersion(formatters, meta)}
        />
        {isBusy ? (
          <PlanUpdateStatus />
        ) : (
          <ListRow
            icon="cloud-download-outline"
            title={t('updates.check')}
            subtitle={isCurrent ? t('updates.current') : undefined}
            trailing={
              <Icon
                name={isCurrent ? 'check-circle' : 'refresh'}
                tone={isCurrent ? 'success' : 'secondaryText'}
              />
            }
            onPress={() => void checkForUpdate({ isManual: true })}
          />
        )}
      </ListGroup>
      {phase === 'failed' && <PlanUpdateStatus />}
    </>
  );
}
