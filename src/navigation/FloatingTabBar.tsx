import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { colors, surfaces } from '../theme/colors';
import { floatingShadow, radii, sizes, spacing } from '../theme/metrics';
import type { TabParams } from './routes';

const TABS = {
  Home: { labelKey: 'common.tabs.query', icon: 'map-search' },
  Listings: { labelKey: 'common.tabs.listings', icon: 'tag-multiple' },
  Store: { labelKey: 'common.tabs.store', icon: 'wallet' },
  Account: { labelKey: 'common.tabs.account', icon: 'account-circle' },
} as const satisfies Record<keyof TabParams, unknown>;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (useKeyboardHeight() > 0) return null;
  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.medium) }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : surfaces.landing.secondaryText;
        const selectTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...floatingShadow,
    position: 'absolute',
    start: spacing.page,
    end: spacing.page,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
