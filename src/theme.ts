import type { TextStyle } from 'react-native';

export const color = {
  page: '#0a0a0a',
  card: '#18181b',
  fill: '#27272a',
  inset: '#0d0d0e',
  border: '#3f3f46',
  fieldBorder: '#71717a',
  bar: '#71717a',
  scrim: '#000000a6',
  text: '#fafafa',
  muted: '#a1a1aa',
  faint: '#93939c',
  onAccent: '#0a0a0a',
  error: '#f87171',
  accent: '#ef6f4f',
  accentPressed: '#d95f45',
  activeTab: '#fb923c',
  pr: '#22c55e',
  amber: '#f59e0b',
  calculated: '#7dd3fc',
} as const;

export type Tone = keyof typeof color;

/** A 12% fill with a 30% border. */
export function tint(tone: Tone) {
  return { backgroundColor: `${color[tone]}1f`, borderColor: `${color[tone]}4d`, borderWidth: 1 };
}

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;
export const corner = { sm: 6, md: 10, lg: 16, pill: 999 } as const;
export const size = {
  touch: 44,
  control: 48,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
  column: 480,
} as const;

/** How far text may grow where it is already large, or where its box cannot grow with it. */
export const growth = { none: 1, tight: 1.3, full: 2 } as const;

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const typeface = {
  hero: face(font.bold, 34, 40),
  title: face(font.semibold, 28, 34),
  large: face(font.semibold, 24, 30),
  heading: face(font.semibold, 17, 22),
  strong: face(font.semibold, 15, 20),
  body: face(font.regular, 15, 22),
  smallStrong: face(font.semibold, 13, 18),
  small: face(font.regular, 13, 18),
  tiny: face(font.semibold, 11, 14),
  eyebrow: { ...face(font.semibold, 11, 14), letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type Typeface = keyof typeof typeface;

/** Without its line height, which makes the text of an input sit low on iOS. */
export function inputFace(name: Typeface): TextStyle {
  const { fontFamily, fontSize, fontVariant } = typeface[name];
  return { fontFamily, fontSize, fontVariant };
}
