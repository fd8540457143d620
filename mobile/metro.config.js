module.exports = require('./metro-base.config')(__dirname);
