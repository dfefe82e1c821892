const path = require('node:path');

const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds and emulators write here all the time, and none of it is the app's source. */
const OUTPUT_FOLDERS = [
  'dist',
  'dev/dist',
  'dev/.data',
  'functions/dist',
  '.cache',
  'test-results',
];
const inside = (folder) => new RegExp(`^${path.join(__dirname, folder).replace(/\W/g, '\\$&')}`);

/** The bundler's settings for an Expo project root, which holds an entry to this app. */
exports.configureMetro = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, OUTPUT_FOLDERS.map(inside)].flat();
  // The web bundle inlines the app config, so a cached transform would keep old settings.
  config.cacheVersion = JSON.stringify(getConfig(projectRoot).exp.extra.settings);

  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    configPath: require.resolve('./tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
