module.exports = require('@semestay/mobile/metro-base.config')(__dirname);
