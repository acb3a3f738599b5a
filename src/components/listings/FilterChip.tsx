import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../common/Chip';
import { ColorChip } from '../common/ColorChip';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

interface FilterChipProps<Value> {
  title: string;
  options: { value: Value; label: string; color?: string }[];
  /** While it is undefined, the chip shows `title`. */
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that opens its options in a sheet. */
export function FilterChip<Value extends string | undefined>(props: FilterChipProps<Value>) {
  const { title, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  const isSet = value !== undefined;
  return (
    <>
      <Chip
        role="button"
        label={(isSet && selectedLabel) || title}
        aria-label={`${title}: ${selectedLabel}`}
        isSelected={isSet}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup">
            {options.map((option) => (
              <OptionRow
                key={option.value ?? ''}
                label={option.label}
                leading={option.color !== undefined && <ColorChip color={option.color} />}
                isSelected={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingStart: 12, paddingEnd: 6, gap: 2 },
});
