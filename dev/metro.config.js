const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's own files are one folder up.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
