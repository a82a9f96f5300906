import { Platform } from 'react-native';

/** The keypads that have a minus: iOS's number pads and Android's decimal pad do not. */
export const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A phone applies the system's text size to a field by itself. */
export const INPUT_TEXT_SCALE = 1;
