// Crash reports are built into a platform only when its file from the Firebase console is in the project's root.
const { existsSync } = require('node:fs');
const { join } = require('node:path');

function pathIfPresent(name) {
  const path = join(__dirname, '..', name);
  return existsSync(path) ? path : null;
}

module.exports = {
  android: pathIfPresent('google-services.json'),
  ios: pathIfPresent('GoogleService-Info.plist'),
};
