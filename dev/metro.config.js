const config = require('../platform/config/metro')(__dirname);

config.watchFolders = [require('node:path').join(__dirname, '..')];

module.exports = config;
