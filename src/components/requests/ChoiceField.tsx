import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequestField } from '../../hooks/useRequestField';
import { spacing } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { Field } from '../common/Field';

interface ChoiceFieldProps {
  name: 'purpose' | 'timing';
  label: string;
  options: { value: string; label: string }[];
  /** Called when this is the form's first invalid field. It must scroll the field into view. */
  onFocus: () => void;
}

export function ChoiceField({ name, label, options, onFocus }: ChoiceFieldProps) {
  const { ref, value, error, onChange } = useRequestField(name);
  useImperativeHandle(ref, () => ({ focus: onFocus }));
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.option, options.length % 2 === 0 && styles.pairedOption]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: { flexGrow: 1, paddingHorizontal: spacing.small },
  pairedOption: { flexBasis: '40%' },
});
