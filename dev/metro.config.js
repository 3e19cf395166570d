const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const OUTPUT_DIRECTORIES = ['.dev-data', 'dist', 'dev/dist', 'test-results'];

const repositoryRoot = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);
// The share extension's stand-in loads the extension's string catalog.
config.resolver.assetExts.push('xcstrings');
config.watchFolders = [repositoryRoot];
// A write to a watched directory would refresh the running app.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...OUTPUT_DIRECTORIES.map(
    name => new RegExp(`^${path.join(repositoryRoot, name).replace(/\W/g, '\\$&')}(/|$)`),
  ),
];

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
