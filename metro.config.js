const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a new value must not reuse cached transforms.
  cacheVersion: process.env.DAPPLE_SERVER_HOST ?? '',
});
