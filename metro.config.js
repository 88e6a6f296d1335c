const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const { getBuildSettingsCacheKey } = require('./scripts/buildSettings');

const unwatchedDirectories = ['server', 'build'].map(name => path.join(__dirname, name, path.sep));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: getBuildSettingsCacheKey(),
  resolver: { blockList: unwatchedDirectories.map(directory => new RegExp(`^${escapeRegExp(directory)}`)) },
});
