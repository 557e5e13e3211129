export const radius = {
  card: 28,
  /** The header and the tab bar. Content extends this far beneath both. */
  bar: 24,
  sheet: 32,
  photo: 22,
  bubble: 20,
  pill: 999,
};

export const spacing = {screen: 16, gap: 12, card: 16};

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
