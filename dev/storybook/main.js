module.exports = {
  stories: ['../../src/**/*.stories.tsx'],
  deviceAddons: [],
};
