/** Takes a view that cannot be seen away from screen readers, and in a browser from the keyboard too. */
export const coveredProps = (covered: boolean) => ({ 'aria-hidden': covered, inert: covered });
