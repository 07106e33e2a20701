const tsx = require('tsx/cjs/api');

// Expo evaluates this file before it bundles, so invalid settings fail the build.
tsx.require('./src/device/buildSettings.ts', __filename).readBuildSettings();

// ios/ and android/ are source files. They hold the rest of the app's configuration.
module.exports = {
  name: 'Snapsprig',
  slug: 'snapsprig',
  platforms: ['ios', 'android'],
};
