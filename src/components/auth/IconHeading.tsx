import { StyleSheet, View } from 'react-native';

import { surfaces } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface IconHeadingProps {
  icon: IconName;
  title: string;
  /** A capital label above the title, which is then a value on one line. */
  overline?: string;
}

export function IconHeading({ icon, title, overline }: IconHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} tone="link" />
      </View>
      <View style={styles.texts}>
        {overline !== undefined && <AppText variant="label">{overline}</AppText>}
        <AppText
          role="heading"
          variant={overline ? 'cardTitle' : 'heading'}
          numberOfLines={overline ? 1 : undefined}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  disc: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: surfaces.document.tint,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  title: { maxWidth: '100%' },
});
