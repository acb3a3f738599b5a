import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { isRightToLeft } from '../../domain/language';
import { useAppStore } from '../../stores/storesContext';
import { useSurfaceColors } from '../../theme/surfaceContext';
import type { TextTone } from './AppText';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'login',
  'logout',
  'send-outline',
];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone` with a colour from the theme. */
  color?: string;
}

/** A decorative icon. Directional icons mirror in right-to-left languages. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps) {
  const surfaceColors = useSurfaceColors();
  const isMirrored = useAppStore(
    'settings',
    (state) => isRightToLeft(state.language) && DIRECTIONAL_ICONS.includes(name),
  );
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? surfaceColors[tone]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
