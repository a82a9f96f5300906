/** The keys of an English catalogue, no more and no fewer, with any words. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
