export function useOpenedChecklists() {}
