/** Tailwind reads these too, so each is also a class: `bg-card`, `text-fail`. */
export const COLORS = {
  ground: '#111318',
  sunken: '#0c0e13',
  sheet: '#191c20',
  card: '#1d2024',
  control: '#282a2f',
  raised: '#33353a',
  line: '#44474f',
  divider: '#2b2d35',
  scrim: '#000000a6',

  ink: '#e2e2e9',
  muted: '#c4c6d0',
  faint: '#9aa0aa',
  action: '#ffffff',
  onAction: '#0f1117',
  tonal: '#3f4759',
  onTonal: '#dbe2f9',

  // These carry meaning, and are used for nothing else.
  fail: '#ff5449',
  failGround: '#2b1416',
  alarm: '#93000a',
  onAlarm: '#ffdad6',
  good: '#8ed9aa',
  goodGround: '#1a3827',
  caution: '#f0cc72',
  cautionGround: '#453812',
} as const;

export type Color = keyof typeof COLORS;

/** One font file a weight. Android looks for a variant that is not there if `fontWeight` is set as well. */
export const FONTS = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  strong: 'Onest_600SemiBold',
  heavy: 'Onest_700Bold',
} as const;

/** Size and line height. */
export const TYPE_SCALE = {
  display: [36, 42],
  headline: [24, 30],
  lead: [20, 26],
  body: [16, 22],
  small: [14, 20],
  caption: [12, 16],
} as const;

export const RADII = { field: 12, row: 16, card: 24, sheet: 28 } as const;

export const WIDTHS = { dialog: 420, form: 720, list: 840, twoPanesFrom: 1000, twoPanes: 1120 } as const;
