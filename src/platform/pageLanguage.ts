/** A phone's screen reader keeps to the voice that its user chose. */
export function setPageLanguage(_language: string) {}
