const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of a dev entry, whose sources lie above `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(projectRoot, '../..')];
  config.resolver.assetExts.push('db', 'html', 'wasm');
  config.resolver.blockList.push(/[\\/]server[\\/]\.venv[\\/]/, /[\\/]\.cache[\\/]/);
  return config;
}

module.exports = { createMetroConfig };
