/** Appends an alpha channel to a '#RRGGBB' colour. `opacity` is from 0 to 1. */
export function withAlpha(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const palette = {
  cyan: '#00D4FF',
  blue: '#3D8BFF',
  green: '#2EE59D',
  red: '#FF6B6B',
  amber: '#FFB800',
  violet: '#9D8CFF',
  white: '#FFFFFF',
  slate: '#9AA7BD',
};

export const colors = {
  background: '#0A0F1E',
  glow: '#0F2747',
  card: '#0D1526',
  raised: '#151F35',
  tabBar: '#0B1222',
  highlight: '#10305A',
  pitch: '#0B262E',
  border: withAlpha(palette.cyan, 0.14),
  borderStrong: withAlpha(palette.cyan, 0.35),
  fieldBorder: withAlpha(palette.slate, 0.35),
  divider: withAlpha(palette.white, 0.08),
  track: withAlpha(palette.white, 0.1),
  text: palette.white,
  secondary: palette.slate,
  onAccent: '#04101F',
  accent: palette.cyan,
  positive: palette.green,
  negative: palette.red,
  warning: palette.amber,
  violet: palette.violet,
  transparent: 'transparent',
};

/** The translucent ground behind text or an icon of `tone`, a key of `colors`. */
export function getTint(tone) {
  return withAlpha(colors[tone], 0.14);
}

export const gradients = {
  primary: [palette.cyan, palette.blue],
  slider: [palette.blue, palette.cyan],
  highlight: [colors.highlight, colors.card],
};

export const shadows = {
  glow: `0 4px 18px ${withAlpha(palette.cyan, 0.3)}`,
  thumb: `0 0 14px ${withAlpha(palette.cyan, 0.7)}`,
  floating: '0 8px 24px #00000099',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { small: 8, control: 12, card: 16, pill: 20, sheet: 24, round: 999 };
export const sizes = {
  touchTarget: 44,
  control: 52,
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  contentWidth: 600,
};
export const durations = { fast: 150, slow: 350 };
export const opacities = { pressed: 0.65, disabled: 0.45 };

// Android does not derive weights from one family, so each weight is a family of its own.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figure: 'Rajdhani_700Bold',
  wordmark: 'Cinzel_700Bold',
};

export const MAX_FONT_SCALE = 1.5;

export const typography = {
  wordmark: { fontFamily: fonts.wordmark, fontSize: 36, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  figureHero: { fontFamily: fonts.figure, fontSize: 56, lineHeight: 62 },
  figureLarge: { fontFamily: fonts.figure, fontSize: 30, lineHeight: 34 },
  figure: { fontFamily: fonts.figure, fontSize: 24, lineHeight: 28 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 18, lineHeight: 22 },
};
