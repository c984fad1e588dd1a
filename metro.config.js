const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro neither watches these directories nor resolves an import from them. */
const BLOCKED_DIRECTORIES = ['artifacts', 'dev', 'e2e', 'server', 'test'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, so a cached transform is valid for one value only.
  cacheVersion: `API_BASE_URL=${process.env.API_BASE_URL ?? ''}`,
  resolver: { blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern) },
});
