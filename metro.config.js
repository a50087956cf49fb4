module.exports = require('./platform/config/metro')(__dirname);
