const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryDirectory = path.dirname(__dirname);
config.watchFolders = [repositoryDirectory];

module.exports = config;
