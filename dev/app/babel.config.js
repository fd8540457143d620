module.exports = require('@semestay/mobile/babel.config');
