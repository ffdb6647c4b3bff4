module.exports = {
  stories: ['../../src/**/*.stories.tsx'],
  deviceAddons: ['@storybook/addon-ondevice-controls'],
};
