import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { usePlan } from '../../hooks/usePlan';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useAppStore } from '../../stores/storesContext';
import { AppText } from '../common/AppText';
import { Field, useFieldBoxStyle } from '../common/Field';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { NeighbourhoodSheet } from './NeighbourhoodSheet';

export function NeighbourhoodField() {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const saveSettings = useSaveSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const neighbourhoodId = useAppStore('queryForm', (state) => state.neighbourhoodId);
  const hasError = useAppStore('queryForm', (state) => state.errors.neighbourhood !== undefined);
  const edit = useAppStore('queryForm', (state) => state.edit);
  const boxStyle = useFieldBoxStyle(isSheetOpen, hasError);
  const neighbourhood = usePlan().findNeighbourhood(neighbourhoodId);
  const value = neighbourhood ? formatName(neighbourhood.names) : t('query.chooseNeighbourhood');

  function selectNeighbourhood(id: string): void {
    setIsSheetOpen(false);
    edit({ neighbourhoodId: id, isBlockless: false });
    void saveSettings({ lastNeighbourhoodId: id });
  }

  return (
    <Field
      label={t('common.neighbourhood')}
      error={hasError ? t('query.errors.neighbourhood') : undefined}
    >
      <Touchable
        aria-label={`${t('common.neighbourhood')}: ${value}`}
        onPress={() => setIsSheetOpen(true)}
        style={[boxStyle, styles.control]}
      >
        <Icon name="map-marker-outline" tone="link" />
        <AppText
          variant="field"
          tone={neighbourhood ? 'text' : 'secondaryText'}
          style={styles.value}
        >
          {value}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isSheetOpen && (
        <NeighbourhoodSheet
          selectedId={neighbourhoodId}
          onSelect={selectNeighbourhood}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  value: { flex: 1 },
});
