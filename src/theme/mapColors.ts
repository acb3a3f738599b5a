import { colors, remainderColors } from './colors';

export const mapColors = {
  /** Shown while the map is not mounted. */
  ground: '#2c3626',
  road: remainderColors.road,
  water: `${colors.water}E6`,
  parcelBorder: 'rgba(8, 17, 32, 0.55)',
  planAreaFill: 'rgba(54, 170, 255, 0.16)',
  planAreaOutline: colors.accent,
  cadastreFill: 'rgba(8, 17, 32, 0.12)',
  cadastreOutline: 'rgba(255, 255, 255, 0.9)',
  labelBackground: 'rgba(8, 17, 32, 0.92)',
  faintLabelBackground: 'rgba(8, 17, 32, 0.72)',
} as const;

/** Appends an alpha channel to a "#RRGGBB" colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0').toUpperCase()}`;
}
