import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, surfaces } from '../src/theme/colors';
import { radii, sizes, spacing } from '../src/theme/metrics';
import { FAKE_OUTCOMES, type FakeBilling, type FakeBillingSettings } from './fakeBilling';

const HIDE_TOOLS_STORAGE_KEY = 'pafta.dev.hideTools';
const DELAYS_MS = [0, 500, 3000, 10_000];

interface OptionGroupProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function OptionGroup<Value extends string | number>(props: OptionGroupProps<Value>) {
  const { title, values, selectedValue, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text style={[styles.text, styles.groupTitle]}>{title}</Text>
      {values.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.option, value === selectedValue && styles.selectedOption]}
        >
          <Text style={styles.text}>{value}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** A handle inside the page margin that opens the fake billing's controls. */
export function DevTools({ billing }: { billing: FakeBilling }) {
  const [settings, setSettings] = useState<FakeBillingSettings | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void AsyncStorage.getItem(HIDE_TOOLS_STORAGE_KEY).then(async (hideFlag) => {
      if (hideFlag === null) setSettings(await billing.readSettings());
    });
  }, [billing]);

  if (!settings) return null;

  function saveSettings(changedSettings: FakeBillingSettings): void {
    void billing.writeSettings(changedSettings).then(() => setSettings(changedSettings));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer tools"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <View style={styles.backdrop}>
          <View style={styles.panel}>
            <OptionGroup
              title="Fake billing outcome"
              values={FAKE_OUTCOMES}
              selectedValue={settings.outcome}
              onSelect={(outcome) => saveSettings({ ...settings, outcome })}
            />
            <OptionGroup
              title="Fake billing delay (ms)"
              values={DELAYS_MS}
              selectedValue={settings.delayMs}
              onSelect={(delayMs) => saveSettings({ ...settings, delayMs })}
            />
            <Pressable role="button" onPress={() => setIsOpen(false)} style={styles.option}>
              <Text style={styles.text}>Close developer tools</Text>
            </Pressable>
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    start: 0,
    width: spacing.medium,
    height: sizes.touchTarget,
  },
  grip: { flex: 1, width: spacing.tiny, opacity: 0.6, backgroundColor: colors.highlight },
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.page,
    backgroundColor: colors.shadow,
  },
  panel: {
    gap: spacing.page,
    padding: spacing.page,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: surfaces.chrome.surface,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  groupTitle: { width: '100%', fontWeight: 'bold' },
  option: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    borderRadius: radii.control,
    backgroundColor: surfaces.chrome.field,
  },
  selectedOption: { backgroundColor: colors.primary },
  text: { color: surfaces.chrome.text },
});
