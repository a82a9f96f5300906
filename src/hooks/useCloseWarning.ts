/** A phone has no tab to close or reload. */
export function useCloseWarning(_unsaved: boolean) {}
