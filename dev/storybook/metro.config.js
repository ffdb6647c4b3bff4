const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  withStorybook,
} = require('@storybook/react-native/metro/withStorybook');
const { resolve } = require('node:path');

const config = mergeConfig(getDefaultConfig(resolve(__dirname, '../..')), {
  // A debug build always asks for the phone entry point. This server answers with Storybook's.
  server: {
    rewriteRequestUrl: url =>
      url.replace('/dev/phone/index.', '/dev/storybook/index.'),
  },
});

// Storybook reports usage to its makers unless this is set.
process.env.STORYBOOK_DISABLE_TELEMETRY = 'true';

module.exports = withStorybook(config, { configPath: __dirname, useJs: true });
