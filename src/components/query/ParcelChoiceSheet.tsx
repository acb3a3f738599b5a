import { useTranslation } from 'react-i18next';

import type { OldParcel } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { useParcelName } from '../../hooks/useParcelName';
import type { ParcelChoice } from '../../hooks/useQuerySubmit';
import { describeOldArea } from '../../i18n/resultText';
import { AppText } from '../common/AppText';
import { ListGroup, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

function OldParcelRow({ oldParcel, onPress }: { oldParcel: OldParcel; onPress: () => void }) {
  const area = describeOldArea(useFormatters(), oldParcel);
  return (
    <ListRow
      icon="vector-square"
      title={useParcelName(oldParcel.id).fullName}
      subtitle={`${area.label} ${area.value}`}
      onPress={onPress}
    />
  );
}

interface ParcelChoiceSheetProps {
  choice: ParcelChoice;
  onChoose: (oldParcel: OldParcel) => void;
  onClose: () => void;
}

/** Offers the old parcels behind a new parcel's number. */
export function ParcelChoiceSheet({ choice, onChoose, onClose }: ParcelChoiceSheetProps) {
  const { t } = useTranslation();
  const { oldParcel, origins } = choice;
  const number = useFormatters().formatParcelNumber(choice.number);
  const renderRow = (parcel: OldParcel) => (
    <OldParcelRow key={parcel.id} oldParcel={parcel} onPress={() => onChoose(parcel)} />
  );
  return (
    <Sheet
      title={t(oldParcel ? 'query.origins.bothTitle' : 'query.origins.newTitle', { number })}
      onClose={onClose}
    >
      <AppText tone="secondaryText">{t('query.origins.hint')}</AppText>
      {oldParcel && <ListGroup title={t('query.origins.asOld')}>{renderRow(oldParcel)}</ListGroup>}
      <ListGroup title={t(`query.origins.${origins.relation}`)}>
        {origins.oldParcels.map(renderRow)}
      </ListGroup>
    </Sheet>
  );
}
