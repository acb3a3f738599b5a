import { StyleSheet, View } from 'react-native';

import { type Follow, hasLeftPlan, hasUnseenChange } from '../../domain/follows/follow';
import { useFormatters } from '../../hooks/useFormatters';
import { useParcelName } from '../../hooks/useParcelName';
import type { Formatters } from '../../i18n/formatters';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ParcelTitle } from '../common/ParcelTitle';
import { Touchable } from '../common/Touchable';

function describeStatus(
  { t, formatDate }: Formatters,
  follow: Follow,
): { icon: IconName; text: string } {
  if (hasLeftPlan(follow)) {
    return { icon: 'map-marker-off-outline', text: t('follows.status.removed') };
  }
  if (follow.change) {
    const text = t('follows.status.changed', { version: follow.change.planVersion });
    return { icon: 'map-marker-alert-outline', text };
  }
  const text = t('follows.status.since', { date: formatDate(new Date(follow.createdAt)) });
  return { icon: 'map-marker-outline', text };
}

interface FollowRowProps {
  follow: Follow;
  onOpen: (follow: Follow) => void;
  onUnfollow: (follow: Follow) => void;
}

/** Says that a parcel changed, never how: zoning is shown only on an unlocked Result. */
export function FollowRow({ follow, onOpen, onUnfollow }: FollowRowProps) {
  const formatters = useFormatters();
  const { t } = formatters;
  const { tint, link } = useSurfaceColors();
  const { fullName } = useParcelName(follow.oldParcelId);
  const { icon, text } = describeStatus(formatters, follow);
  const isUnseen = hasUnseenChange(follow);
  return (
    <Card style={[styles.card, isUnseen && styles.unseenCard]}>
      <Touchable onPress={() => onOpen(follow)} style={styles.parcel}>
        <View style={[styles.iconTile, { backgroundColor: isUnseen ? colors.highlight : tint }]}>
          <Icon name={icon} size={22} color={isUnseen ? colors.onHighlight : link} />
        </View>
        <View style={styles.texts}>
          <ParcelTitle oldParcelId={follow.oldParcelId} />
          <AppText
            variant="caption"
            weight={isUnseen ? 'semibold' : 'regular'}
            tone={isUnseen ? 'warning' : 'secondaryText'}
          >
            {text}
          </AppText>
          {isUnseen && !hasLeftPlan(follow) && (
            <AppText variant="caption" weight="semibold" tone="link">
              {t('follows.status.free')}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        tone="secondaryText"
        label={t('follows.unfollow', { name: fullName })}
        onPress={() => onUnfollow(follow)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.tiny },
  unseenCard: { borderColor: colors.highlight },
  parcel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.small,
  },
  iconTile: { padding: 11, borderRadius: radii.control },
  texts: { flex: 1, gap: 1 },
});
