export const DiagnosticsSection = () => null;
