const LIGHT = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  line: '#E2E8F0',
  edge: '#7F8B9C',
  ink: '#111827',
  inkSoft: '#566274',
  accent: '#46B7C6',
  action: '#17818F',
  onAction: '#FFFFFF',
  link: '#147481',
  tint: '#E6F6F8',
  good: '#047857',
  goodTint: '#E3F8EE',
  warn: '#92400E',
  warnTint: '#FEF3C7',
  warnLine: '#C26A05',
  bad: '#B91C1C',
  badTint: '#FEE8E8',
  info: '#1D4ED8',
  infoTint: '#E6EFFE',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

export type Colours = typeof LIGHT;
export type ColourName = keyof Colours;

const DARK: Colours = {
  ...LIGHT,
  page: '#0D0D0D',
  card: '#191919',
  well: '#252525',
  line: '#303030',
  edge: '#7A7A7A',
  ink: '#FAFAFA',
  inkSoft: '#A6A6A6',
  action: '#46B7C6',
  onAction: '#06262B',
  link: '#6CCBD8',
  tint: '#143035',
  good: '#4ADEA8',
  goodTint: '#102E23',
  warn: '#FBBF4A',
  warnTint: '#35280C',
  warnLine: '#F59E0B',
  bad: '#FC8C8C',
  badTint: '#3A1717',
  info: '#93BBFD',
  infoTint: '#16253F',
};

export const PALETTES = { light: LIGHT, dark: DARK };

/** The mark keeps its colours in both themes. */
export const BRAND = { ground: '#17818F', bird: '#FFFFFF', tail: '#A5E3EB' };

/** Each colour that carries a meaning, with the ground that it is read on. */
export const TINTS = {
  link: 'tint',
  inkSoft: 'well',
  good: 'goodTint',
  warn: 'warnTint',
  bad: 'badTint',
  info: 'infoTint',
} as const satisfies Partial<Record<ColourName, ColourName>>;
export type Tone = keyof typeof TINTS;

export const FONTS = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
} as const;
export type Weight = keyof typeof FONTS;

export const TYPE = {
  timer: { size: 56, line: 64, weight: 500 },
  display: { size: 28, line: 34, weight: 700 },
  title: { size: 20, line: 26, weight: 600 },
  heading: { size: 17, line: 22, weight: 600 },
  prose: { size: 16, line: 25, weight: 400 },
  body: { size: 15, line: 22, weight: 400 },
  chip: { size: 14, line: 18, weight: 500 },
  caption: { size: 13, line: 18, weight: 400 },
  tag: { size: 12, line: 16, weight: 600 },
} as const;
export type TypeName = keyof typeof TYPE;

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const RADIUS = {
  tag: 6,
  field: 12,
  card: 16,
  sheet: 20,
  round: 999,
} as const;

export const SHADOWS = {
  card: '0 2px 12px rgba(0, 0, 0, 0.04)',
  raised: '0 8px 24px rgba(0, 0, 0, 0.12)',
  glow: '0 4px 16px rgba(70, 183, 198, 0.25)',
} as const;

export const SIZE = {
  target: 44,
  control: 52,
  rail: 88,
  transcriptPane: 420,
  dialog: 480,
  content: 720,
} as const;

export const BREAKPOINTS = { rail: 900, twoPanes: 1100 } as const;

export const MOTION = {
  fadeMs: 200,
  sheetMs: 300,
  skeletonAfterMs: 300,
  toastMs: 4000,
  spring: { damping: 20, stiffness: 300, mass: 1 },
} as const;
