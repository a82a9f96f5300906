/** The dropdown gives no way to name its modal, which a browser's screen reader would call just "dialog". */
export const nameModal = (inside: unknown, name: string) =>
  (inside as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', name);
