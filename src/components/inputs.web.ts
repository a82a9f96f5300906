// A phone browser's number pads may lack a minus.
export const SIGNED_KEYPAD = 'default';

export { BROWSER_TEXT_SCALE as INPUT_TEXT_SCALE } from '../theme/textScale.web';
