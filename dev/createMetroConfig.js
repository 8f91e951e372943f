const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** The default configuration for an entry point under dev/, which also watches the app's source. */
function createMetroConfig(projectRoot) {
  const repositoryRoot = path.resolve(projectRoot, '../..');
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList = [
    config.resolver.blockList,
    /\/(\.venv|\.mypy_cache|\.data|test-results)\//,
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
