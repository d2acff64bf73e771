export const colors = {
  background: '#0E1024',
  inputBackground: '#080A19',
  tabBarBackground: '#13152C',
  surface: '#181B35',
  surfaceRaised: '#242849',
  toastBackground: '#30355E',
  switchTrack: '#3A3F68',
  backdrop: '#04050FBF',
  textSelection: '#FF8A7066',
  coverOverlay: '#0E1024E6',

  textPrimary: '#EEEDFB',
  textBody: '#D0D1E9',
  textMuted: '#9C9FC2',
  textOnAccent: '#3A1208',
  white: '#FFFFFF',

  accent: '#FFC4A8',
  accentLight: '#FFD3B8',
  accentStrong: '#FF8A70',
  likeActive: '#FF7E98',
  success: '#8FE0B8',
  warning: '#FFD58A',
  danger: '#FFA3A0',

  coverBand: '#F7F0E6',
  textOnCoverBand: '#1B1630',
};

/** Returns a named color at 15% opacity: the background of a badge or notice in that color. */
export const getTint = (colorName) => `${colors[colorName]}26`;

export const accentGradient = [colors.accentLight, colors.accentStrong];

// Each weight is its own font family. Adding fontWeight makes Android use the system font.
const fonts = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const typography = {
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  stackTitle: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.4 },
  code: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 26, letterSpacing: 0.4 },
  itemTitle: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  rowLabel: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 23 },
  bodySmall: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodySmallStrong: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  coverTitle: { fontFamily: fonts.extraBold, fontSize: 11, lineHeight: 14 },
};

export const spacing = { xs: 4, gridCell: 6, sm: 8, md: 12, lg: 16, screenEdge: 20, xl: 32 };

export const radii = {
  smallCover: 8,
  cover: 12,
  notice: 16,
  input: 18,
  card: 24,
  sheet: 28,
  full: 999,
};

export const sizes = { badge: 24, touchTarget: 44, control: 52, tabBar: 54, mask: 68 };

export const coverWidths = { tiny: 34, small: 48, large: 120 };

export const iconSizes = { xs: 13, sm: 18, md: 22, lg: 24, xl: 44 };

export const shadows = {
  floating: '0 10px 24px #04050F8C',
  focusRing: `0 0 0 3px ${colors.accent}38`,
  errorRing: `0 0 0 3px ${colors.danger}66`,
};
