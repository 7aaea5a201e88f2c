export type Tone = 'blue' | 'red' | 'green' | 'amber' | 'grey';

type Tints = Record<Tone, { fill: string; border: string; ink: string }>;

export const SOLID = {
  hero: '#1E3A8A',
  sos: '#B91C1C',
  danger: '#DC2626',
  accept: '#047857',
  orange: '#F97316',
  white: '#FFFFFF',
  onHero: '#DBEAFE',
  black: '#000000',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const lightPalette = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  page: '#FFFFFF',
  card: '#F9FAFB',
  text: '#111827',
  muted: '#6B7280',
  mutedOnTint: '#4B5563',
  border: '#E5E7EB',
  fieldEdge: '#6B7280',
  tints: {
    blue: { fill: '#EFF6FF', border: '#DBEAFE', ink: '#1D4ED8' },
    red: { fill: '#FEF2F2', border: '#FECACA', ink: '#B91C1C' },
    green: { fill: '#ECFDF5', border: '#A7F3D0', ink: '#047857' },
    amber: { fill: '#FFFBEB', border: '#FDE68A', ink: '#B45309' },
    grey: { fill: '#F3F4F6', border: '#E5E7EB', ink: '#4B5563' },
  } satisfies Tints,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  page: '#0F172A',
  card: '#1E293B',
  text: '#F8FAFC',
  muted: '#CBD5F5',
  mutedOnTint: '#CBD5F5',
  border: '#334155',
  fieldEdge: '#64748B',
  tints: {
    blue: { fill: '#223657', border: '#28487C', ink: '#93C5FD' },
    red: { fill: '#3D2D3C', border: '#67323E', ink: '#FCA5A5' },
    green: { fill: '#1C3F46', border: '#195B54', ink: '#34D399' },
    amber: { fill: '#3E3B34', border: '#69522A', ink: '#FBBF24' },
    grey: { fill: '#293548', border: '#475569', ink: '#CBD5F5' },
  },
};
