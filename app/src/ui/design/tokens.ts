export const colors = {
  backdrop: '#0A0705',
  panel: '#15100E',
  control: '#1E1713',
  hairline: '#2D231C',
  cream: '#F4EDE6',
  white: '#FFFFFF',
  text: '#F4EDE6',
  textSecondary: '#B7A69A',
  /** Words and glyphs on cream, the accent, gold and the note colours. */
  ink: '#15100E',
  accent: '#C86A3A',
  accentDeep: '#3F2013',
  success: '#4FB28E',
  danger: '#E05C4B',
  gold: '#E3B25C',
} as const;

export const noteColors = {
  fruity: '#F2917B',
  chocolatey: '#C99A76',
  nutty: '#E3B25C',
  floral: '#BBA3EA',
  bold: '#80AFE0',
} as const;

const tonesOnDark = {
  primary: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.ink,
  accent: '#E58B57',
  success: colors.success,
  danger: '#F0806F',
  gold: colors.gold,
} as const;

/** What a component draws with on each ground. Every tone keeps 4.5:1 on all three fills. */
export const surfaces = {
  dark: {
    ground: colors.backdrop,
    panel: colors.panel,
    control: colors.control,
    hairline: colors.hairline,
    outline: '#76655A',
    tones: tonesOnDark,
  },
  /** A sheet: one step lighter, so that cards and controls still stand out on it. */
  raised: {
    ground: colors.panel,
    panel: colors.control,
    control: '#29201A',
    hairline: '#3A2E25',
    outline: '#807064',
    tones: tonesOnDark,
  },
  cream: {
    ground: colors.cream,
    panel: colors.white,
    control: '#E7DCD1',
    hairline: '#D8CABD',
    outline: '#857367',
    tones: {
      primary: colors.ink,
      secondary: '#5C4D43',
      inverse: colors.cream,
      accent: '#8F4018',
      success: '#17614A',
      danger: '#9E2C1F',
      gold: '#714F0C',
    },
  },
} as const;

export type SurfaceName = keyof typeof surfaces;
export type Tone = keyof typeof surfaces.dark.tones;

/** The paint box of every illustration. */
export const art = {
  line: '#2A160E',
  espresso: '#3B1F12',
  coffee: '#6B3A1E',
  cocoa: '#8A5A3C',
  caramel: '#B5763C',
  crema: '#DDA566',
  latte: '#D9C7B8',
  paper: '#F7F0E8',
  steel: '#B9B4B0',
  sun: '#F7D9A6',
  amber: '#E9A15B',
  clay: '#B8654A',
  rose: '#A85568',
  wine: '#6E3A40',
  plum: '#583458',
  night: '#2B2440',
  sea: '#35608A',
  sky: '#9CC4DC',
  leaf: '#6FA57A',
  forest: '#2F6B57',
  pine: '#1C3D33',
  earth: '#35211C',
} as const;

/** The shadow side of each taste note's colour. */
export const noteShades = {
  fruity: '#A8445A',
  chocolatey: '#6E4029',
  nutty: '#A5632A',
  floral: '#6F4E9E',
  bold: '#35568F',
} as const;

export const mapColors = {
  land: '#EAE3DA',
  water: '#B9D1DA',
  park: '#CDDBBA',
  road: colors.white,
  label: surfaces.cream.tones.secondary,
  pin: colors.accent,
  featuredPin: colors.gold,
  cluster: colors.ink,
  clusterText: colors.cream,
  halo: colors.white,
  position: '#2F7DE1',
} as const;

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const size = { target: 44, control: 52, header: 60, tabBar: 70 } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '600', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  reading: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

/** A six-digit token colour at an opacity from 0 to 1. */
export function withAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
