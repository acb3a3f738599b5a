import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../platform/services';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t, language } = useFormatters();
  const { linkBaseUrl } = useServices().config;
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Button
          key={page}
          role="link"
          variant="text"
          label={t(`store.${page}`)}
          onPress={() => openUrl(`${linkBaseUrl}/${page}?lang=${language}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.large,
  },
});
