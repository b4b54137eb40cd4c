import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  page: '#0B0A0C',
  card: '#19181C',
  raised: '#26252B',
  border: '#34323A',
  inputBorder: '#77737F',
  scrim: '#000000B3',

  text: '#FAF8F7',
  muted: '#ABA7B2',
  accent: '#FF9466',
  onAccent: '#1F0D05',
  danger: '#FF8A80',
  positive: '#52D9C4',
  calm: '#B7A0FF',

  menstrual: '#F76D93',
  follicular: '#7DB9FF',
  ovulatory: '#52D9C4',
  luteal: '#B7A0FF',

  sleepDeep: '#7583FF',
  sleepRem: '#B4BEFF',
  sleepOther: '#5E5A6B',
} as const;

export type ColorName = keyof typeof colors;

export function applyOpacity(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${colors[color]}${alpha.padStart(2, '0')}`;
}

const TINT_FILL_OPACITY = 0.12;
const TINT_BORDER_OPACITY = 0.33;

/** The fill and border of a tinted panel. */
export function getTintStyle(color: ColorName): Pick<ViewStyle, 'backgroundColor' | 'borderColor'> {
  return {
    backgroundColor: applyOpacity(color, TINT_FILL_OPACITY),
    borderColor: applyOpacity(color, TINT_BORDER_OPACITY),
  };
}

export const fonts = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const typeScale = {
  countdown: { fontFamily: fonts.extraBold, fontSize: 64, lineHeight: 76 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
  metric: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  tinyStrong: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** Limits on the system text size, for text that cannot reflow. */
export const maxTextScales = { graphic: 1.2, control: 1.4, heading: 1.5 } as const;

export const space = { tight: 4, inline: 8, gap: 12, card: 16, gutter: 20, section: 28 } as const;

export const radii = { card: 16, button: 12, control: 10, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, tile: 40, maxPageWidth: 520 } as const;

export const durations = { quick: 160, entrance: 480 } as const;
