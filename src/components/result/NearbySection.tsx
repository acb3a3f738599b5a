import { useTranslation } from 'react-i18next';

import type { ParcelResult } from '../../domain/parcelResult';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { ListGroup, ListRow } from '../common/ListRow';
import { FACILITY_ICONS } from './facilityIcons';

export function NearbySection({ result }: { result: ParcelResult }) {
  const { t } = useTranslation();
  const { formatDistance, formatName } = useFormatters();
  const { canalDistanceM, facilities, allocation } = result;
  if (canalDistanceM === null && facilities.length === 0) return null;
  return (
    <>
      <ListGroup title={t('result.nearby')}>
        {canalDistanceM !== null && (
          <ListRow
            icon="waves"
            title={t('result.remainders.canal')}
            value={formatDistance(canalDistanceM)}
          />
        )}
        {facilities.map(({ kind, names, distanceM }) => (
          <ListRow
            key={kind}
            icon={FACILITY_ICONS[kind]}
            title={t(`result.facilities.${kind}`)}
            subtitle={formatName(names)}
            value={formatDistance(distanceM)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" tone="secondaryText">
        {t(allocation ? 'result.distancesFromAllocation' : 'result.distancesFromOldParcel')}
      </AppText>
    </>
  );
}
