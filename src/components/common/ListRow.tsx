import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { useSurfaceColors } from '../../theme/surfaceContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  /** Text at the end of the row, such as a setting's current value. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { icon, title, subtitle, value, trailing, isDestructive, onPress } = props;
  const { tint } = useSurfaceColors();
  const content = (
    <>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: tint }]}>
          <Icon name={icon} tone={isDestructive ? 'danger' : 'link'} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="button" tone={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText tone="secondaryText">{value}</AppText>}
      {trailing ?? (onPress && <Icon name="chevron-right" tone="secondaryText" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows with dividers between them, under an optional capital label. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
  },
  iconTile: {
    width: 36,
    height: 36,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  group: { gap: spacing.small },
  card: { paddingVertical: 0, gap: 0 },
});
