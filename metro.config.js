const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const buildDirectoryPattern = path.join(__dirname, 'build', path.sep).replace(/\W/g, '\\$&');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: [new RegExp(`^${buildDirectoryPattern}`), /[\\/]__tests__[\\/]/] },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
