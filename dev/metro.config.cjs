const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's source is in the folder above, whose edits would otherwise never reload.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [join(__dirname, '..')] };
