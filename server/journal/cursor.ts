/** A server that was rolled back gives the same numbers out again, but never with the same random mark. */
export const writeCursor = ({ arrival, mark }: { arrival: number | string; mark: string }) =>
  `${arrival}.${mark}`;

/** Zero, which no arrival has, for text that is no cursor. */
export const arrivalOf = (cursor: string | null) => Number(/^\d{1,15}(?=\.)/.exec(cursor ?? '') ?? 0);
