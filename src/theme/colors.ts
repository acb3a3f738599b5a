export interface SurfaceColors {
  background: string;
  surface: string;
  /** Background of a text field. */
  field: string;
  /** Border of a text field or another control. */
  fieldBorder: string;
  /** Faint accent fill behind badges and icons. */
  tint: string;
  divider: string;
  text: string;
  bodyText: string;
  secondaryText: string;
  link: string;
  danger: string;
  success: string;
  warning: string;
}

export type SurfaceName = 'chrome' | 'document' | 'landing';

export const colors = {
  rule: '#3b82f6',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  success: '#22c55e',
  danger: '#dc2626',
  highlight: '#f59e0b',
  onHighlight: '#0f172a',
  noticeBackground: '#fffbeb',
  noticeText: '#92400e',
  accent: '#39dfff',
  onAccent: '#031426',
  glass: '#081730',
  glassBorder: 'rgba(80, 210, 255, 0.22)',
  headerControl: 'rgba(255, 255, 255, 0.08)',
  headerControlBorder: 'rgba(255, 255, 255, 0.16)',
  shadow: 'rgba(2, 6, 23, 0.35)',
  oldParcelOutline: '#36aaff',
  allocatedOutline: '#ffffff',
  outlineCasing: '#081120',
  water: '#4fb8cf',
  bridge: '#e2e8f0',
  transparent: 'transparent',
} as const;

/** Colours of old ground that no new parcel covers. */
export const remainderColors = {
  road: '#64748b',
  canal: colors.water,
  outside: '#a8a29e',
} as const;

const chrome: SurfaceColors = {
  background: '#0f172a',
  surface: '#1e293b',
  field: '#0f172a',
  fieldBorder: '#475569',
  tint: 'rgba(59, 130, 246, 0.14)',
  divider: '#334155',
  text: '#ffffff',
  bodyText: '#e2e8f0',
  secondaryText: '#94a3b8',
  link: '#60a5fa',
  danger: '#f87171',
  success: '#22c55e',
  warning: '#fbbf24',
};

export const surfaces: Record<SurfaceName, SurfaceColors> = {
  chrome,
  document: {
    background: '#f8fafc',
    surface: '#ffffff',
    field: '#ffffff',
    fieldBorder: '#cbd5e1',
    tint: '#eff6ff',
    divider: '#e2e8f0',
    text: '#0f172a',
    bodyText: '#334155',
    secondaryText: '#64748b',
    link: '#2563eb',
    danger: '#dc2626',
    success: '#15803d',
    warning: '#92400e',
  },
  landing: {
    ...chrome,
    background: '#081120',
    surface: colors.glass,
    tint: 'rgba(57, 223, 255, 0.12)',
    divider: colors.glassBorder,
    link: colors.accent,
  },
};

export const logoColors = {
  tile: surfaces.landing.background,
  land: '#fffa26',
  water: colors.accent,
  base: colors.rule,
} as const;
