const WHITE = '#FFFFFF';

const sharedColors = {
  /** Text and icons on the header, the gradients and photos. */
  onDark: WHITE,
  onDarkVariant: '#B9C4D6',
  onDarkTrack: 'rgba(255, 255, 255, 0.3)',
  ink: '#10151F',
  black: '#000000',
  darkControl: '#232C3D',
  ringCounted: '#B8F23D',
  ringPending: '#F5B53D',
  ringTrack: '#313C50',
  goalMet: '#22A85C',
  requestStart: '#C22C17',
  requestEnd: '#C2185B',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F1F5FA',
  surface: WHITE,
  surfaceVariant: '#E9EFF7',
  header: '#10151F',
  onSurface: '#10151F',
  onSurfaceVariant: '#566275',
  outline: '#D5DEEA',
  primary: '#0A66D6',
  onPrimary: WHITE,
  primaryContainer: '#E0EEFF',
  success: '#14733F',
  successContainer: '#DCF5E5',
  warning: '#8A5200',
  warningContainer: '#FFF0D1',
  error: '#C22C17',
  onError: WHITE,
  errorContainer: '#FFE6E0',
  gradientStart: '#0A5FD0',
  gradientEnd: '#19B2F0',
  cardShadow: 'rgba(16, 21, 31, 0.06)',
  /** Parts the header and the tab bar from cards of their own color. */
  barEdge: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0A0E15',
  surface: '#171E2B',
  surfaceVariant: '#232C3D',
  header: '#171E2B',
  onSurface: '#F2F5FA',
  onSurfaceVariant: '#A3AFC2',
  outline: '#313C50',
  primary: '#62B4FF',
  onPrimary: '#06203F',
  primaryContainer: '#14304F',
  success: '#7DDFA3',
  successContainer: '#133524',
  warning: '#FFC866',
  warningContainer: '#3B2B0B',
  error: '#FF8F7A',
  onError: '#461A12',
  errorContainer: '#461A12',
  gradientStart: '#0B3F8C',
  gradientEnd: '#0C5C8F',
  cardShadow: 'rgba(0, 0, 0, 0.25)',
  barEdge: '#313C50',
};

export const avatarColors = [
  '#FFCFB3',
  '#E2D1FF',
  '#BFE3FF',
  '#C6EFC9',
  '#FFE49A',
  '#FFCCE0',
  '#B8EFE9',
];

/** A foreground color with the container color that it is legible on. */
export const tones = {
  primary: {foreground: 'primary', background: 'primaryContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  neutral: {foreground: 'onSurfaceVariant', background: 'surfaceVariant'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;
