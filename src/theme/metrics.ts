import { colors } from './colors';

export const spacing = { tiny: 4, small: 8, medium: 12, page: 16, large: 24 } as const;

export const radii = { tag: 6, control: 10, card: 12, sheet: 20, capsule: 32 } as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  headerRule: 3,
  sheetEdge: 4,
  tabBar: 64,
  oldParcelOutline: 3.5,
} as const;

export const durations = { sheet: 350, screenTransition: 400, cameraFlight: 900 } as const;

export const PRESSED_OPACITY = 0.85;
export const DISABLED_OPACITY = 0.5;

/** Only floating controls cast a shadow. */
export const floatingShadow = { boxShadow: `0 6px 18px ${colors.shadow}` } as const;

/** The rounded blue top edge of sheets and bottom panels. */
export const sheetEdge = {
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  borderTopWidth: sizes.sheetEdge,
  borderColor: colors.rule,
} as const;
