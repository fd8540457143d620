module.exports = require('@semestay/mobile/app.config');
