import { createRef } from 'react';

/** The item box's list, so that a tap on Store can open it. */
export const itemPicker = createRef<{ open(): void }>();
