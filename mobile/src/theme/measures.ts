export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const RADIUS = { control: 12, card: 16, dialog: 20, sheet: 24, round: 999 } as const;

export const SIZE = { touch: 44, control: 52, header: 56 } as const;

export const TYPE = {
  countdown: { fontSize: 72, lineHeight: 80, fontWeight: '700' },
  hero: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
} as const;

export const SHADOW = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.2)',
} as const;
