/** A phone announces a modal by itself. */
export const nameModal = (_inside: unknown, _name: string) => {};
