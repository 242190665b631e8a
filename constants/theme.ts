/** Colours that are the same in the light and the dark theme. */
export const palette = {
  navy: '#1A3A52',
  navyDark: '#163148',
  navyDeep: '#0E1F33',
  navyLight: '#2A5577',
  steel: '#7599B7',
  steelLight: '#A3BBCF',
  steelPale: '#D1DDE7',
  gold: '#FFCD57',
  keep: '#BBF7D0',
  aside: '#FFD7B5',
  orange: '#FF9F1C',
  red: '#B91C1C',
  white: '#FFFFFF',
  black: '#000000',
  /** The fill of a control on a navy or black surface. */
  whiteOverlay: 'rgba(255, 255, 255, 0.13)',
  /** The fill of a label or control on top of media. */
  mediaScrim: 'rgba(14, 31, 51, 0.72)',
  mediaScrimLight: 'rgba(14, 31, 51, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

const lightColors = {
  screen: '#FAF1E0',
  card: '#FFFFFF',
  raisedCard: '#FFFFFF',
  text: '#1A3A52',
  mutedText: '#486581',
  destructiveText: '#B91C1C',
  successText: '#166534',
  border: '#E8DCC4',
  segmentTrack: '#F0E6D0',
  skeleton: '#EFE4CC',
  activeTab: '#1A3A52',
  activeTabFill: '#E8EEF3',
  progressKeep: '#1A3A52',
  progressTrack: '#E8DCC4',
  toast: '#163148',
  blueTint: '#DFEBF7',
  goldTint: '#FFF3CC',
  peachTint: '#FFD7B5',
  greenTint: '#DCFCE7',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  screen: '#121212',
  card: '#1E1E1E',
  raisedCard: '#2C2C2C',
  text: '#E1E3E6',
  mutedText: '#A0AEC0',
  destructiveText: '#F87171',
  successText: '#4ADE80',
  border: '#3A3A3A',
  segmentTrack: '#2C2C2C',
  skeleton: '#2C2C2C',
  activeTab: '#FFCD57',
  activeTabFill: '#1A2633',
  progressKeep: '#A3BBCF',
  progressTrack: '#3A3A3A',
  toast: '#2A5577',
  blueTint: '#1A2633',
  goldTint: '#4D3F1E',
  peachTint: '#4D3328',
  greenTint: '#183D23',
};

export type Tint = 'blueTint' | 'goldTint' | 'peachTint' | 'greenTint';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  shadows: { card: string; raised: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: { card: '0 4px 12px rgba(26, 58, 82, 0.08)', raised: '0 8px 24px rgba(26, 58, 82, 0.18)' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: { card: '0 4px 12px rgba(0, 0, 0, 0.4)', raised: '0 8px 24px rgba(0, 0, 0, 0.5)' },
};

export const headerGradient = [palette.navy, palette.navyDark] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { sm: 8, control: 12, card: 16, dialog: 20, sheet: 24, pill: 999 };

export const layout = {
  minTouchTarget: 44,
  disabledOpacity: 0.45,
  /** Keeps content to a readable, centred column on a tablet. */
  contentColumn: { width: '100%', maxWidth: 680, alignSelf: 'center' },
} as const;

/** `fontWeight` stands in for the bundled font in a language that uses the system font. */
export const fonts = {
  headingBold: { fontFamily: 'Poppins_700Bold', fontWeight: '700' },
  heading: { fontFamily: 'Poppins_600SemiBold', fontWeight: '600' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '500' },
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
} as const;

export const typography = {
  display: { font: 'headingBold', fontSize: 32, lineHeight: 42, letterSpacing: -0.5 },
  title: { font: 'headingBold', fontSize: 28, lineHeight: 37, letterSpacing: -0.4 },
  heading: { font: 'heading', fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { font: 'heading', fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  bodyLarge: { font: 'regular', fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  body: { font: 'regular', fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  labelLarge: { font: 'semibold', fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  label: { font: 'semibold', fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  labelSmall: { font: 'semibold', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { font: 'regular', fontSize: 12, lineHeight: 17, letterSpacing: 0 },
  captionStrong: { font: 'semibold', fontSize: 12, lineHeight: 17, letterSpacing: 0 },
  overline: { font: 'semibold', fontSize: 12, lineHeight: 17, letterSpacing: 0.6 },
  tab: { font: 'medium', fontSize: 11, lineHeight: 15, letterSpacing: 0 },
  tabActive: { font: 'semibold', fontSize: 11, lineHeight: 15, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typography;

export const motion = {
  cardTransitionMs: 240,
  skeletonPulseMs: 750,
  pressedScale: 0.96,
  nextCardScale: 0.95,
  maxCardTiltDegrees: 8,
  spring: { damping: 24, stiffness: 260, mass: 1 },
};
