/** A mouse starts to move at once, which would cancel a long press. */
export const dragStart = (drag: () => void) => ({ onPressIn: drag });
