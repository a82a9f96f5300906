/** A drag that starts after the finger has lifted locks the list, so a quick tap must not start one. */
export const dragStart = (drag: () => void) => ({ onLongPress: drag, delayLongPress: 150 });
