const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const unwatchedDirectories = ['server', 'build'].map(name => path.join(__dirname, name, path.sep));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: unwatchedDirectories.map(directory => new RegExp(`^${escapeRegExp(directory)}`)) },
});
