import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BuyerRequest } from '../../hooks/useBuyerRequests';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { FactRow } from '../common/FactRow';
import { maskPhoneNumber } from './phoneMask';

const STATE_TONES = { submitted: 'link', seen: 'success', closed: 'bodyText' } as const;

/** Without the isolate, a right-to-left layout reverses the groups of digits. */
const isolateLeftToRight = (text: string) => `\u2066${text}\u2069`;

export function RequestCard({ request }: { request: BuyerRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatInteger, formatArea, formatDate } = useFormatters();
  const { state, listingId } = request;
  const formatRange = (min: string, max: string) => t('requests.range', { min, max });
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {t(`requests.purposes.${request.purpose}`)}
        </AppText>
        <Badge label={t(`requests.states.${state}`)} tone={STATE_TONES[state]} />
      </View>
      <AppText variant="caption" tone="secondaryText">
        {`${formatDate(new Date(request.createdAt))} · ${t(`requests.stateNotes.${state}`)}`}
      </AppText>
      <Divider />
      <FactRow
        label={t('requests.budget.title')}
        value={formatRange(formatPrice(request.budgetMinTry), formatPrice(request.budgetMaxTry))}
      />
      <FactRow
        label={t('requests.size.title')}
        value={formatRange(formatInteger(request.sizeMinM2), formatArea(request.sizeMaxM2))}
      />
      <FactRow label={t('requests.timing')} value={t(`requests.timings.${request.timing}`)} />
      <FactRow label={t('requests.name')} value={request.name} />
      <FactRow
        label={t('requests.phone')}
        value={isolateLeftToRight(maskPhoneNumber(request.phone))}
      />
      {typeof listingId === 'number' && (
        <Button
          label={t('requests.viewListing')}
          variant="outlined"
          icon="tag-outline"
          onPress={() => navigation.navigate('ListingDetail', { listingId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
});
