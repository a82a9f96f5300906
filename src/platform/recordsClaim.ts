/** A phone runs one copy of the app, and keeps its files until it is removed. */
export const claimRecords = async () => {};

export const recordsAreKept = async () => true;
