const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// assets/gazetteer.data ships as a file, outside the Hermes bundle.
config.resolver.assetExts.push('data');

module.exports = config;
