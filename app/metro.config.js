const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const withReleaseUrlCheck = require('./plugins/withReleaseUrlCheck');

module.exports = withUniwindConfig(withReleaseUrlCheck(getDefaultConfig(__dirname)), {
  cssEntryFile: './src/global.css',
  dtsFile: './src/uniwind-types.d.ts',
});
