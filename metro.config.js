const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const GENERATED_DIRECTORIES = ['build', '.cache', 'functions/lib'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the offset into the dev entry point, and Metro's cache key ignores the environment.
  cacheVersion: `port-offset-${process.env.HALQA_PORT_OFFSET ?? 0}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...GENERATED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
