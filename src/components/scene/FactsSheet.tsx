import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import type { NewParcel } from '../../domain/plan';
import type { MassResult } from '../../domain/scene/buildingMass';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNewParcelName } from '../../i18n/resultText';
import { describeMass, formatMassSummary, formatRelation } from '../../i18n/sceneText';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListGroup, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { NewParcelCard } from '../result/NewParcelCard';
import { PlanStatusNotice } from '../result/PlanStatusNotice';

export interface FactsProps {
  result: ParcelResult;
  newParcels: NewParcel[];
  newParcel: NewParcel;
  massResult: MassResult | null | undefined;
  onSelectParcel: (parcel: NewParcel) => void;
}

function MassCard({ massResult }: { massResult: MassResult }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!massResult.mass)
    return <Notice tone="link" message={formatMassSummary(formatters, massResult)} />;
  return (
    <Card isEmphasized>
      <AppText variant="cardTitle">{t('scene.mass.title')}</AppText>
      {describeMass(formatters, massResult.mass).map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.figure}>
          <AppText tone="bodyText">{label}</AppText>
          <AppText weight="bold">{value}</AppText>
        </View>
      ))}
      <AppText variant="caption" tone="bodyText">
        {t('scene.mass.note')}
      </AppText>
    </Card>
  );
}

export function FactsSheet({ onClose, ...props }: FactsProps & { onClose: () => void }) {
  const { result, newParcels, newParcel, massResult, onSelectParcel } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const oldNeighbourhoodId = result.neighbourhood.id;
  return (
    <Sheet title={t('scene.facts')} onClose={onClose}>
      <PlanStatusNotice plan={result.plan} />
      {result.isAllocationUnknown && (
        <Notice tone="warning" message={t('result.allocationUnknown')} />
      )}
      <AppText variant="label">{formatRelation(formatters, result, newParcel)}</AppText>
      <NewParcelCard newParcel={newParcel} oldNeighbourhoodId={oldNeighbourhoodId} share="" />
      {massResult && <MassCard massResult={massResult} />}
      {newParcels.length > 1 && (
        <ListGroup title={t('scene.otherParcels')}>
          {newParcels
            .filter((parcel) => parcel.rowId !== newParcel.rowId)
            .map((parcel) => (
              <ListRow
                key={parcel.rowId}
                title={formatNewParcelName(formatters, parcel, oldNeighbourhoodId)}
                subtitle={`${formatters.formatName(parcel.zoningType.names)}\n${formatRelation(formatters, result, parcel)}`}
                onPress={() => {
                  onSelectParcel(parcel);
                  onClose();
                }}
              />
            ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
