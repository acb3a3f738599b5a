import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';

interface StoreSectionProps {
  title: string;
  subtitle: string;
  /** Replaces the subtitle while one of the section's products is being bought. */
  isPending: boolean;
  children: ReactNode;
}

export function StoreSection({ title, subtitle, isPending, children }: StoreSectionProps) {
  const { t } = useTranslation();
  useAnnouncement(isPending ? t('store.pending') : undefined);
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText tone={isPending ? 'link' : 'secondaryText'}>
          {isPending ? t('store.pending') : subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
