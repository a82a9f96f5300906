/** A touch this soon after something appears was meant for what was there before. */
export const DOUBLE_TAP_MS = 400;
