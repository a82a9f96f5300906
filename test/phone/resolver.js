const resolve = require('react-native-worklets/jest/resolver');

// Phones load the sheet by its `react-native` field. Its `main` asks for a native developer menu when a sheet opens.
const packageFilter = (manifest) =>
  manifest.name === '@gorhom/bottom-sheet' ? { ...manifest, main: manifest['react-native'] } : manifest;

module.exports = (request, options) => resolve(request, { ...options, packageFilter });
