const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The other workspaces and the hoisted node_modules lie outside this folder.
  watchFolders: [path.resolve(__dirname, '../..')],
  server: {
    // A debug build would fetch each import() by a URL, which can't reach outside this folder.
    // So it gets one bundle, as a release build does.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
