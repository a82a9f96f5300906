// A phone's app is installed whole, and its store updates it.
export const takeUpNewVersion = async () => {};
export const keepOfflineCopy = () => () => {};
