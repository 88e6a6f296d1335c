const { inlineBuildSettings } = require('./scripts/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [inlineBuildSettings, '@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
