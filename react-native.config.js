const firebaseFiles = require('./scripts/firebaseFiles');

// Firebase's native code cannot start without its file, so it is not linked on a platform that has none.
const unlinked = Object.entries(firebaseFiles).filter(([, path]) => path === null);
const firebase = { platforms: Object.fromEntries(unlinked) };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
