import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAST_MINUTE_OF_DAY, SEASONS } from '../../domain/scene/sun';
import { useFormatters } from '../../hooks/useFormatters';
import type { SunClock } from '../../hooks/useSunClock';
import { formatMinuteOfDay } from '../../i18n/sceneText';
import { useServices } from '../../platform/services';
import { colors, surfaces } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { floatingStyles } from './floatingStyles';

const SEASON_ICONS = {
  equinox: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  winter: 'snowflake',
} satisfies Record<string, IconName>;

function SeasonSheet({ clock, onClose }: { clock: SunClock; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scene.season')} onClose={onClose}>
      <View role="radiogroup">
        {SEASONS.map((season) => (
          <OptionRow
            key={season}
            label={t(`scene.seasons.${season}.name`)}
            detail={t(`scene.seasons.${season}.date`)}
            leading={<Icon name={SEASON_ICONS[season]} tone="link" />}
            isSelected={season === clock.season}
            onPress={() => {
              clock.setSeason(season);
              onClose();
            }}
          />
        ))}
      </View>
      <AppText variant="caption" tone="secondaryText">
        {t('scene.clockNote')}
      </AppText>
    </Sheet>
  );
}

/** The season button, the time slider and the night toggle. */
export function SunClockBar({ clock }: { clock: SunClock }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isSeasonSheetOpen, setIsSeasonSheetOpen] = useState(false);
  const time = formatMinuteOfDay(useFormatters(), clock.minuteOfDay);
  const date = t(`scene.seasons.${clock.season}.date`);
  const accentColor = clock.isNight ? surfaces.chrome.link : colors.highlight;
  return (
    <View style={[floatingStyles.capsule, styles.bar]}>
      <Touchable
        aria-label={`${t('scene.season')}: ${date}`}
        onPress={() => setIsSeasonSheetOpen(true)}
        style={styles.clock}
      >
        <AppText variant="cardTitle" style={styles.time}>
          {time}
        </AppText>
        <View style={styles.date}>
          <AppText variant="caption" tone="link">
            {date}
          </AppText>
          <Icon name="chevron-down" size={14} tone="link" />
        </View>
      </Touchable>
      <Slider
        accessibilityLabel={t('scene.timeOfDay')}
        accessibilityValue={{ text: time }}
        minimumValue={0}
        maximumValue={LAST_MINUTE_OF_DAY}
        step={1}
        tapToSeek
        value={clock.minuteOfDay}
        onValueChange={clock.setMinuteOfDay}
        minimumTrackTintColor={accentColor}
        maximumTrackTintColor={surfaces.chrome.fieldBorder}
        thumbTintColor={accentColor}
        style={styles.slider}
      />
      <Touchable
        role="switch"
        aria-label={t('scene.night')}
        aria-checked={clock.isNight}
        onPress={() => {
          haptics.trigger('selection');
          clock.toggleNight();
        }}
        style={[floatingStyles.centered, styles.toggle, clock.isNight && styles.toggleOn]}
      >
        <Icon name="weather-night" size={22} />
      </Touchable>
      {isSeasonSheetOpen && (
        <SeasonSheet clock={clock} onClose={() => setIsSeasonSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.tiny,
    paddingStart: spacing.page,
  },
  clock: { minWidth: 58, justifyContent: 'center', alignItems: 'flex-start' },
  time: { fontVariant: ['tabular-nums'] },
  date: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: sizes.touchTarget },
  toggle: { borderRadius: radii.capsule, backgroundColor: colors.headerControl },
  toggleOn: { backgroundColor: colors.primary },
});
