export const AVATAR_SIZE = 30;
/** The side margin of the list and the composer. */
export const CHAT_MARGIN = 12;
/** Where the bubbles of other members start. */
export const BUBBLE_INDENT = AVATAR_SIZE + 8;
export const LONG_PRESS_DELAY = 350;
