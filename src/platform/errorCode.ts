/** Expo's modules tell a cancelled dialog from a fault only by the code on the error. */
export const hasCode = (error: unknown, code: string) => (error as { code?: unknown } | null)?.code === code;
