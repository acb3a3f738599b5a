import { type FieldPath, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { parseAmount, regroupAmount } from '../../domain/amountInput';
import type { RequestFormInput } from '../../domain/requestForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequestField } from '../../hooks/useRequestField';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

const MAX_TEXT_LENGTH = 40;

/** Fits a nine-digit amount. With large text, the two fields no longer share a row. */
const MIN_FIELD_WIDTH = 124;

interface RangeFieldsProps {
  range: 'budget' | 'size';
  /** Receives the focus from the keyboard's Next key. */
  nextField: FieldPath<RequestFormInput>;
}

function AmountField({ range, bound, nextField }: RangeFieldsProps & { bound: 'min' | 'max' }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { getValues, setFocus, trigger } = useFormContext<RequestFormInput>();
  const { ref, value, error, onChange, onBlur } = useRequestField(`${range}.${bound}`);

  function changeText(text: string): void {
    onChange(regroupAmount(value, text, formatInteger));
    // A reversed range is the maximum's error.
    if (bound === 'min' && getValues(`${range}.max`) !== '') void trigger(`${range}.max`);
  }

  function formatText(): void {
    const amount = parseAmount(value);
    if (amount !== null && Number.isSafeInteger(amount)) onChange(formatInteger(amount));
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      label={t(bound === 'min' ? 'requests.minimum' : 'requests.maximum')}
      aria-label={t(`requests.${range}.${bound}`)}
      value={value}
      error={error}
      onChangeText={changeText}
      onBlur={formatText}
      onSubmitEditing={() => setFocus(nextField)}
      submitBehavior="submit"
      enterKeyHint="next"
      inputMode="numeric"
      maxLength={MAX_TEXT_LENGTH}
      style={[styles.field, { minWidth: MIN_FIELD_WIDTH * fontScale }]}
    />
  );
}

export function RangeFields({ range, nextField }: RangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="cardTitle">
        {t(`requests.${range}.heading`)}
      </AppText>
      <View style={styles.fields}>
        <AmountField range={range} bound="min" nextField={`${range}.max`} />
        <AmountField range={range} bound="max" nextField={nextField} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  field: { flex: 1 },
});
